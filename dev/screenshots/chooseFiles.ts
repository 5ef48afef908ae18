import type { Page } from 'playwright-core';

import { pressButton } from './scenarioSteps';

/** Presses the button that opens the file picker, and answers the picker with `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}
