import type { Page } from 'playwright-core';

import { MAX_FONT_SCALE } from '@/styles/tokens';

import { updateSettings } from './previewBrowser';

const SETTLE_DELAY_MS = 600;

export async function waitUntilRendered(page: Page): Promise<void> {
  await page.locator('body [role]').first().waitFor({ state: 'attached', timeout: 60_000 });
  await page.evaluate('document.fonts.ready');
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await waitUntilRendered(page);
  const skeletons = page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ });
  if ((await skeletons.count()) === 0) return;
  await skeletons.first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Leaves the page in light mode. */
export async function captureColorSchemes(page: Page, filePrefix: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${filePrefix}-${colorScheme}.png` });
  }
}

export async function captureLargeText(page: Page, filePrefix: string): Promise<void> {
  await updateSettings(page, { fontScale: MAX_FONT_SCALE });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${filePrefix}-large-text.png` });
}
