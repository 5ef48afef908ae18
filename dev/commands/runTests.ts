import { execa } from 'execa';

import { startTestEmulators } from '../emulators/startEmulators';
import { saveIndexUsage } from '../indexes/indexUsage';
import { runCommand } from '../processes/runCommand';

/** One is east of the date line and one west, and they change their clocks on different days. */
const DEVICE_TIMEZONES = ['Pacific/Auckland', 'America/Los_Angeles'] as const;

async function runJest(args: string[], timezone: string): Promise<void> {
  const options = {
    env: { ...process.env, TZ: timezone },
    preferLocal: true,
    reject: false,
    stdio: 'inherit',
  } as const;
  const { exitCode } = await execa('jest', args, options);
  if (exitCode !== 0) throw new Error(`Jest exited with code ${exitCode} in timezone ${timezone}.`);
}

runCommand(async () => {
  const jestArguments = process.argv.slice(2);
  await startTestEmulators();
  if (jestArguments.length > 0) return runJest(jestArguments, DEVICE_TIMEZONES[1]);

  await runJest(['--selectProjects', 'domain'], DEVICE_TIMEZONES[0]);
  await runJest([], DEVICE_TIMEZONES[1]).finally(saveIndexUsage);
});
