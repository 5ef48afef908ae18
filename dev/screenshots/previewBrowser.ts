import { type Browser, type BrowserContext, chromium, type Page } from 'playwright-core';
import which from 'which';

import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../preview/previewSettings';
import { TEST_PASSWORD } from '../testLogins';

export type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

/** The insets stand for the status bar and the home bar. */
export const LARGE_SCREEN = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_SCREEN = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };

const LISTENER_REMOVAL_MS = 400;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-quic', '--disable-gpu'] });
}

interface PageOptions {
  previewUrl: string;
  locale?: string;
  deviceScaleFactor?: number;
  screen?: typeof LARGE_SCREEN;
  storageState?: StorageState;
  settings?: Partial<PreviewSettings>;
}

/** Opens a blank page with its own storage, set up for the test emulators. */
export async function createPreviewPage(browser: Browser, options: PageOptions): Promise<Page> {
  const { previewUrl, locale = 'en-GB', screen = LARGE_SCREEN } = options;
  const { insets, ...viewport } = screen;
  const context = await browser.newContext({
    baseURL: previewUrl,
    locale,
    viewport,
    storageState: options.storageState,
    deviceScaleFactor: options.deviceScaleFactor,
    reducedMotion: 'reduce',
  });
  const settings = JSON.stringify({ emulators: 'test', showsControls: false, ...options.settings });
  await context.addInitScript(
    `localStorage.setItem(${JSON.stringify(PREVIEW_SETTINGS_KEY)}, ${JSON.stringify(settings)})`,
  );
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

export async function signInThroughForm(
  page: Page,
  login: { companyCode: string; email: string },
): Promise<void> {
  await page.goto('/sign-in', { timeout: 180_000 });
  await page.getByLabel('Company code').fill(login.companyCode);
  await page.getByLabel('E-mail').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('tab', { name: 'Profile' }).waitFor();
}

export async function updateSettings(page: Page, changes: Partial<PreviewSettings>): Promise<void> {
  // The function is undefined on a page that failed to load.
  await page.evaluate((settings) => globalThis.updatePreviewSettings?.(settings), changes);
}

/**
 * Call before leaving a page. The emulator never drops the listeners of a closed connection, and
 * runs their queries again on each later write.
 */
export async function unmountApp(page: Page): Promise<void> {
  await updateSettings(page, { isAppMounted: false });
  await page.waitForTimeout(LISTENER_REMOVAL_MS);
}

export async function closePreviewPage(page: Page): Promise<void> {
  await unmountApp(page);
  await page.context().close();
}
