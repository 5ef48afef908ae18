import path from 'node:path';

import { createInstance } from 'i18next';
import type { Browser, Page } from 'playwright-core';

import type { Language } from '@/i18n/language';
import { en } from '@/i18n/translations/en';
import { es } from '@/i18n/translations/es';

import { EMULATOR_PORTS } from '../emulators/emulatorSettings';
import { findAccessibilityProblems } from './findAccessibilityProblems';
import {
  captureColorSchemes,
  captureLargeText,
  waitUntilLoaded,
  waitUntilRendered,
} from './pageCaptures';
import {
  closePreviewPage,
  createPreviewPage,
  LARGE_SCREEN,
  SMALL_SCREEN,
  type StorageState,
} from './previewBrowser';
import type { Scenario, Translate } from './scenario';

const VARIANTS = {
  en: { locale: 'en-GB', screen: LARGE_SCREEN },
  es: { locale: 'es-ES', screen: SMALL_SCREEN },
};

/** Longer than the app's wait for a first snapshot or for a callable. */
const QUERY_TIMEOUT_MS = 301_000;

export interface CaptureOptions {
  previewUrl: string;
  outputDirectory: string;
  /** Captures English only, without large text and without query states. */
  isQuick: boolean;
  deviceScaleFactor: number;
}

interface CaptureJob extends CaptureOptions {
  browser: Browser;
  scenario: Scenario;
  storageState: StorageState | undefined;
  reportProblem: (problem: string) => void;
}

type PageSteps = (page: Page, filePrefix: string, translate: Translate) => Promise<void>;

const translations = createInstance();
void translations.init({ resources: { en: { translation: en }, es: { translation: es } } });

async function runOnPage(job: CaptureJob, language: Language, runSteps: PageSteps): Promise<void> {
  const { browser, scenario, previewUrl, storageState, deviceScaleFactor, reportProblem } = job;
  const filePrefix = path.join(job.outputDirectory, scenario.name);
  const page = await createPreviewPage(browser, {
    previewUrl,
    storageState,
    deviceScaleFactor,
    settings: scenario.settings,
    ...VARIANTS[language],
  });
  page.setDefaultTimeout(20_000);
  page.setDefaultNavigationTimeout(180_000);
  page.on('pageerror', (error) => reportProblem(error.message));
  try {
    await runSteps(page, filePrefix, (key) =>
      translations.getResource(language, 'translation', key),
    );
  } catch (error) {
    reportProblem(`(${language}) ${String(error)}`);
    await page.screenshot({ path: `${filePrefix}-failed.png` });
  }
  await closePreviewPage(page);
}

/** Returns the URL that the scenario ends on. */
async function captureLoadedState(job: CaptureJob, language: Language): Promise<string> {
  const { scenario, isQuick, reportProblem } = job;
  let finalUrl = scenario.path;
  await runOnPage(job, language, async (page, filePrefix, translate) => {
    await page.goto(scenario.path);
    await waitUntilLoaded(page);
    if (scenario.prepare) {
      await scenario.prepare(page, translate);
      await waitUntilLoaded(page);
    }
    finalUrl = page.url();

    if (language === 'en') await captureColorSchemes(page, filePrefix);
    else await page.screenshot({ path: `${filePrefix}-${language}.png` });
    if (await page.getByText(translate('common.errors.loadTitle')).isVisible()) {
      reportProblem('shows the error state');
    }
    for (const problem of await findAccessibilityProblems(page)) reportProblem(problem);
    if (language === 'en' && !isQuick) await captureLargeText(page, filePrefix);
  });
  return finalUrl;
}

async function captureQueryStates(job: CaptureJob, url: string): Promise<void> {
  const { scenario } = job;
  const openScreen = async (page: Page, translate: Translate): Promise<void> => {
    await page.goto(url);
    await waitUntilRendered(page);
    await scenario.prepareQueryStates?.(page, translate);
  };

  await runOnPage(job, 'en', async (page, filePrefix, translate) => {
    const dataPorts = [EMULATOR_PORTS.test.firestore, EMULATOR_PORTS.test.functions];
    // A route handler that never answers stalls the request.
    await page.route(
      ({ port }) => dataPorts.includes(Number(port)),
      () => undefined,
    );
    await page.clock.install();
    await openScreen(page, translate);
    await captureColorSchemes(page, `${filePrefix}-loading`);
    // A callable times out, waits, and times out again on its one retry.
    for (let step = 0; step < 3; step += 1) await page.clock.fastForward(QUERY_TIMEOUT_MS);
    await captureColorSchemes(page, `${filePrefix}-error`);
  });

  const offlineScenario = { ...scenario, settings: { ...scenario.settings, isOnline: false } };
  await runOnPage(
    { ...job, scenario: offlineScenario },
    'en',
    async (page, filePrefix, translate) => {
      await openScreen(page, translate);
      await captureColorSchemes(page, `${filePrefix}-offline`);
    },
  );
}

export async function captureScenario(job: CaptureJob): Promise<void> {
  console.log(job.scenario.name);
  const finalUrl = await captureLoadedState(job, 'en');
  if (job.isQuick) return;
  await captureLoadedState(job, 'es');
  if (job.scenario.hasQueryStates) await captureQueryStates(job, finalUrl);
}
