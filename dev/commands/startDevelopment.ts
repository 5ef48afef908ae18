import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import firebaseConfig from '../../firebase.json';
import { EMULATOR_PORTS } from '../emulators/emulatorSettings';
import { startEmulators } from '../emulators/startEmulators';
import { assertPortsFree } from '../processes/assertPortsFree';
import { runCommand } from '../processes/runCommand';
import { startMetro } from '../processes/startMetro';
import { startService } from '../processes/startService';
import { seedEmulators } from '../seed/seedEmulators';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

const DATA_DIRECTORY = '.emulator-data';
const EXPORT_DIRECTORY = `${DATA_DIRECTORY}/export`;
/** Written after seeding, so that the export of an interrupted seed is never imported. */
const SEED_MARKER = `${DATA_DIRECTORY}/seeded`;

/** The Firebase CLI takes the emulators' host from its configuration file only. */
function writeLanConfig(): string {
  const emulators = { ...firebaseConfig.emulators };
  for (const name of ['auth', 'firestore', 'functions'] as const) {
    Object.assign(emulators, { [name]: { ...emulators[name], host: '0.0.0.0' } });
  }
  writeFileSync('firebase.lan.json', JSON.stringify({ ...firebaseConfig, emulators }));
  return 'firebase.lan.json';
}

async function startBackend(shouldReset: boolean, isLan: boolean): Promise<void> {
  const hasData = !shouldReset && existsSync(SEED_MARKER) && existsSync(EXPORT_DIRECTORY);
  if (!hasData) rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  mkdirSync(DATA_DIRECTORY, { recursive: true });

  await startEmulators({
    name: 'emulators',
    configFile: isLan ? writeLanConfig() : 'firebase.json',
    ports: EMULATOR_PORTS.development,
    flags: [
      `--export-on-exit=${EXPORT_DIRECTORY}`,
      ...(hasData ? [`--import=${EXPORT_DIRECTORY}`] : []),
    ],
  });
  if (hasData) return;
  console.log('Seeding a company with two months of history…');
  await seedEmulators(EMULATOR_PORTS.development);
  writeFileSync(SEED_MARKER, '');
}

function printSummary(isLan: boolean): void {
  const { auth, firestore, functions } = EMULATOR_PORTS.development;
  console.log(`
Larkshift is running. Ctrl-C saves the data and stops everything.

  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone build       http://${isLan ? "<this computer's address>" : 'localhost'}:${PHONE_PORT}
  Emulator ports    Auth ${auth}, Firestore ${firestore}, Functions ${functions}

Test logins, all with the password ${TEST_PASSWORD}:`);
  console.table(TEST_LOGINS);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { reset: { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  const { reset = false, lan = false } = values;
  await assertPortsFree([PHONE_PORT, PREVIEW_PORT, ...Object.values(EMULATOR_PORTS.development)]);

  await startBackend(reset, lan);
  await Promise.all([
    startService({
      name: 'functions',
      command: ['tsx', 'functions/bundle.mts', '--watch'],
      readyPattern: /watching for changes/,
      echoPattern: /^(?!\[watch\]).+/,
    }),
    startMetro('phone', PHONE_PORT, ['--dev-client', lan ? '--lan' : '--localhost']),
    startMetro('preview', PREVIEW_PORT, ['--localhost']),
  ]);
  printSummary(lan);
  await new Promise(() => undefined);
});
