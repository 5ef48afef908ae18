import { type Browser, type BrowserContext, chromium, type Page } from 'playwright-core';
import which from 'which';

import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../preview/previewSettings';
import { TEST_PASSWORD } from '../testLogins';

export type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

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
  viewport?: { width: number; height: number };
  storageState?: StorageState;
  settings?: Partial<PreviewSettings>;
}

/** Opens a blank page with its own storage, set up for the test emulators. */
export async function createPreviewPage(browser: Browser, options: PageOptions): Promise<Page> {
  const { previewUrl, locale = 'en-GB', viewport = { width: 390, height: 844 } } = options;
  const context = await browser.newContext({
    baseURL: previewUrl,
    locale,
    viewport,
    storageState: options.storageState,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  const settings = JSON.stringify({ emulators: 'test', showsControls: false, ...options.settings });
  await context.addInitScript(
    `localStorage.setItem(${JSON.stringify(PREVIEW_SETTINGS_KEY)}, ${JSON.stringify(settings)})`,
  );
  return context.newPage();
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
