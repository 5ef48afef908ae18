import path from 'node:path';

import { createInstance } from 'i18next';
import pMap from 'p-map';
import type { Browser, Page } from 'playwright-core';

import { en } from '@/i18n/translations/en';
import { es } from '@/i18n/translations/es';
import { MAX_FONT_SCALE } from '@/styles/tokens';

import { EMULATOR_PORTS } from '../emulators/emulatorSettings';
import { TEST_LOGINS, type TestLoginName } from '../testLogins';
import { findAccessibilityProblems } from './findAccessibilityProblems';
import {
  closePreviewPage,
  createPreviewPage,
  LARGE_SCREEN,
  SMALL_SCREEN,
  signInThroughForm,
  type StorageState,
  updateSettings,
} from './previewBrowser';
import type { Scenario } from './scenario';

const VARIANTS = {
  en: { locale: 'en-GB', screen: LARGE_SCREEN },
  es: { locale: 'es-ES', screen: SMALL_SCREEN },
};

/** Longer than the app's wait for a first snapshot or for a callable. */
const QUERY_TIMEOUT_MS = 301_000;
const SETTLE_DELAY_MS = 600;
const CONCURRENCY = 5;

export interface CaptureOptions {
  previewUrl: string;
  outputDirectory: string;
  /** Captures English only, and no query states. */
  isQuick: boolean;
  deviceScaleFactor: number;
}

const translations = createInstance();
void translations.init({ resources: { en: { translation: en }, es: { translation: es } } });

async function waitUntilRendered(page: Page): Promise<void> {
  await page.locator('body [role]').first().waitFor({ state: 'attached', timeout: 60_000 });
  await page.evaluate('document.fonts.ready');
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await waitUntilRendered(page);
  const skeletons = page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ });
  if ((await skeletons.count()) === 0) return;
  await skeletons.first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function captureColorSchemes(page: Page, filePrefix: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${filePrefix}-${colorScheme}.png` });
  }
}

async function captureLargeText(page: Page, filePrefix: string): Promise<void> {
  await updateSettings(page, { fontScale: MAX_FONT_SCALE });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${filePrefix}-large-text.png` });
}

/** Returns a signed-in browser state without saved queries, so each scenario loads its own. */
async function createSignedInState(browser: Browser, previewUrl: string, login: TestLoginName) {
  const page = await createPreviewPage(browser, { previewUrl });
  await signInThroughForm(page, TEST_LOGINS[login]);
  const storageState = await page.context().storageState();
  await closePreviewPage(page);
  for (const origin of storageState.origins) {
    origin.localStorage = origin.localStorage.filter(({ name }) => !name.endsWith('.queries'));
  }
  return storageState;
}

/** Returns the problems found: failed steps, page errors and inaccessible controls. */
export async function captureScenarios(
  browser: Browser,
  scenarios: Scenario[],
  { previewUrl, outputDirectory, isQuick, deviceScaleFactor }: CaptureOptions,
): Promise<string[]> {
  const problems: string[] = [];
  const storageStates = new Map<TestLoginName | null, StorageState>();
  for (const login of new Set(scenarios.map((scenario) => scenario.login))) {
    if (login) storageStates.set(login, await createSignedInState(browser, previewUrl, login));
  }

  async function runOnPage(
    { name, login, settings }: Scenario,
    language: keyof typeof VARIANTS,
    runSteps: (page: Page) => Promise<void>,
  ): Promise<void> {
    const storageState = storageStates.get(login);
    const page = await createPreviewPage(browser, {
      previewUrl,
      storageState,
      settings,
      deviceScaleFactor,
      ...VARIANTS[language],
    });
    page.setDefaultTimeout(20_000);
    page.on('pageerror', (error) => problems.push(`${name}: ${error.message}`));
    try {
      await runSteps(page);
    } catch (error) {
      problems.push(`${name} (${language}): ${String(error)}`);
      await page.screenshot({ path: path.join(outputDirectory, `${name}-failed.png`) });
    }
    await closePreviewPage(page);
  }

  async function captureScenario(scenario: Scenario): Promise<void> {
    const filePrefix = path.join(outputDirectory, scenario.name);
    console.log(scenario.name);

    for (const language of isQuick ? (['en'] as const) : (['en', 'es'] as const)) {
      await runOnPage(scenario, language, async (page) => {
        await page.goto(scenario.path, { timeout: 180_000 });
        await waitUntilLoaded(page);
        if (scenario.prepare) {
          await scenario.prepare(page, (key) =>
            translations.getResource(language, 'translation', key),
          );
          await waitUntilLoaded(page);
        }
        if (language === 'en') await captureColorSchemes(page, filePrefix);
        else await page.screenshot({ path: `${filePrefix}-es.png` });
        if (await page.getByText(en.common.errors.loadTitle).isVisible()) {
          problems.push(`${scenario.name}: shows the error state`);
        }
        const controlProblems = await findAccessibilityProblems(page);
        problems.push(...controlProblems.map((problem) => `${scenario.name}: ${problem}`));
        if (language === 'en' && !isQuick) await captureLargeText(page, filePrefix);
      });
    }
    if (isQuick || !scenario.hasQueryStates) return;

    await runOnPage(scenario, 'en', async (page) => {
      const dataPorts = [EMULATOR_PORTS.test.firestore, EMULATOR_PORTS.test.functions];
      // A route handler that never answers stalls the request.
      await page.route(
        (url) => dataPorts.includes(Number(url.port)),
        () => undefined,
      );
      await page.clock.install();
      await page.goto(scenario.path);
      await waitUntilRendered(page);
      await captureColorSchemes(page, `${filePrefix}-loading`);
      // A callable times out, waits, and times out again on its one retry.
      for (let step = 0; step < 3; step += 1) await page.clock.fastForward(QUERY_TIMEOUT_MS);
      await captureColorSchemes(page, `${filePrefix}-error`);
    });
    const offlineScenario = { ...scenario, settings: { ...scenario.settings, isOnline: false } };
    await runOnPage(offlineScenario, 'en', async (page) => {
      await page.goto(scenario.path);
      await waitUntilRendered(page);
      await captureColorSchemes(page, `${filePrefix}-offline`);
    });
  }

  await pMap(scenarios, captureScenario, { concurrency: CONCURRENCY });
  return [...new Set(problems)];
}
