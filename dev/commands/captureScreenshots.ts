import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { EMULATOR_PORTS } from '../emulators/emulatorSettings';
import { registerCleanup, runCommand } from '../processes/runCommand';
import { captureScenarios } from '../screenshots/captureScenarios';
import { loadScenarios } from '../screenshots/loadScenarios';
import { launchBrowser } from '../screenshots/previewBrowser';
import { startPreviewStack } from '../screenshots/startPreviewStack';
import { seedEmulators } from '../seed/seedEmulators';

const OUTPUT_DIRECTORY = 'screenshots';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      quick: { type: 'boolean', default: false },
      scale: { type: 'string', default: '1' },
    },
  });
  const scenarios = await loadScenarios(new RegExp(positionals[0] ?? ''));
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());

  const previewUrl = await startPreviewStack();
  await seedEmulators(EMULATOR_PORTS.test);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const problems = await captureScenarios(browser, scenarios, {
    previewUrl,
    outputDirectory: OUTPUT_DIRECTORY,
    isQuick: values.quick,
    deviceScaleFactor: Number(values.scale),
  });

  console.log(`Captured ${scenarios.length} scenarios in ${OUTPUT_DIRECTORY}/.`);
  if (problems.length > 0) throw new Error(problems.join('\n'));
});
