import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { assertPortsFree } from '../processes/assertPortsFree';
import { startService } from '../processes/startService';
import { assertEmulatorToolsInstalled } from './assertEmulatorToolsInstalled';
import {
  EMULATOR_PORTS,
  type EmulatorPorts,
  getEmulatorEnvironment,
  PROJECT_ID,
} from './emulatorSettings';

interface EmulatorOptions {
  name: string;
  configFile: string;
  ports: EmulatorPorts;
  flags?: string[];
}

export async function startEmulators({
  name,
  configFile,
  ports,
  flags = [],
}: EmulatorOptions): Promise<void> {
  assertEmulatorToolsInstalled();
  await assertPortsFree(Object.values(ports));
  await execa('npm', ['run', 'bundle', '--silent', '--workspace', 'functions'], {
    stdio: 'inherit',
  });

  // The CLI finds its hub through a temporary file named after the project. With a shared
  // directory, stopping the test emulators would make the export of the development data fail.
  const temporaryDirectory = path.join(tmpdir(), `larkshift-${name}`);
  mkdirSync(temporaryDirectory, { recursive: true });

  console.log('Starting the Firebase emulators…');
  await startService({
    name,
    command: [
      'firebase',
      'emulators:start',
      `--config=${configFile}`,
      `--project=${PROJECT_ID}`,
      '--only=auth,firestore,functions',
      // Runs all functions in one process, in sequence. Otherwise each gets its own process, which
      // takes seconds to start and, across all functions, several gigabytes.
      `--inspect-functions=${ports.inspector}`,
      ...flags,
    ],
    env: {
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      TMPDIR: temporaryDirectory,
      TEMP: temporaryDirectory,
    },
    readyPattern: /All emulators ready/,
    echoPattern: /"severity":"ERROR"|Failed to load function/,
  });
}

/** Starts empty emulators on the test ports, and points this process and its children at them. */
export async function startTestEmulators(): Promise<void> {
  const ports = EMULATOR_PORTS.test;
  await startEmulators({ name: 'test-emulators', configFile: 'firebase.test.json', ports });
  Object.assign(process.env, getEmulatorEnvironment(ports));
}
