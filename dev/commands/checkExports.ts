import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { PROJECT_ID } from '../emulators/emulatorSettings';
import { EXPO_ENVIRONMENT } from '../processes/expoEnvironment';
import { runCommand } from '../processes/runCommand';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

const EXPORT_DIRECTORY = '.cache/export';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 8_000_000;

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks)\//;
const FORBIDDEN_TEXTS = [TEST_PASSWORD, TEST_LOGINS.employee.email, PROJECT_ID];

const PLACEHOLDER_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder',
};

function assertNoDevelopmentContent(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const bundle = readFileSync(bundlePath);
  const findings = [
    ...sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source.replaceAll('../', ''))),
    ...FORBIDDEN_TEXTS.filter((text) => bundle.includes(text)),
  ];
  if (findings.length > 0) throw new Error(`${bundlePath} contains ${findings.join(', ')}`);
}

async function checkPhoneBundles(): Promise<void> {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await execa(
    'expo',
    ['export', ...platformFlags, '--source-maps', '--output-dir', EXPORT_DIRECTORY],
    {
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...PLACEHOLDER_SETTINGS },
      preferLocal: true,
    },
  );

  for (const platform of PLATFORMS) {
    const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!fileName) throw new Error(`${directory} holds no Hermes bytecode`);
    const bundlePath = path.join(directory, fileName);
    assertNoDevelopmentContent(bundlePath);

    const sizeBytes = readFileSync(bundlePath).length;
    console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`);
    if (sizeBytes > MAX_BYTECODE_BYTES) {
      throw new Error(`${platform} bytecode of ${sizeBytes} bytes exceeds ${MAX_BYTECODE_BYTES}`);
    }
  }
}

/** Repeats what a deploy does: installs the directory's own dependencies, away from the workspace. */
async function checkFunctionsDirectory(): Promise<void> {
  await execa('npm', ['run', 'bundle', '--workspace', 'functions']);
  assertNoDevelopmentContent('functions/lib/index.js');

  const cwd = mkdtempSync(path.join(tmpdir(), 'larkshift-functions-'));
  try {
    for (const name of ['package.json', 'lib']) {
      cpSync(path.join('functions', name), path.join(cwd, name), { recursive: true });
    }
    await execa('npm', ['install', '--omit=dev', '--no-audit', '--no-fund'], { cwd });
    const { stdout } = await execa('node', ['--print', 'Object.keys(require(".")).length'], {
      cwd,
      env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
    });
    console.log(`functions: ${stdout} functions load outside the checkout`);
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

runCommand(async () => {
  await checkPhoneBundles();
  await checkFunctionsDirectory();
});
