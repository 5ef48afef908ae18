import type { Page } from 'playwright-core';

import type { Scenario, ScenarioStep, Translate } from '../scenario';
import { buildPressStep, pressButton, toggleSwitch } from '../scenarioSteps';

const ROW_TIMEOUT_MS = 3000;

const showPreviousMonth = buildPressStep('common.previousMonth');

/** Early in a month, the seed's latest flagged day lies in the previous one. */
async function pressFlaggedDay(page: Page, translate: Translate, flag: string): Promise<void> {
  const row = page.getByRole('button', { name: translate(`history.flags.${flag}`) }).first();
  await page.getByRole('button', { name: translate('history.statement.share') }).waitFor();
  const isInCurrentMonth = await row.waitFor({ timeout: ROW_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
  if (!isInCurrentMonth) await showPreviousMonth(page, translate);
  await row.click();
}

/** Opens the correction form of a day with `flag`, then presses the buttons labelled by `keys`. */
function buildCorrectionStep(flag: string, ...keys: string[]): ScenarioStep {
  return async (page, translate) => {
    await pressFlaggedDay(page, translate, flag);
    await page.getByRole('button', { name: translate('corrections.addBreak') }).waitFor();
    await buildPressStep(...keys)(page, translate);
  };
}

const openCorrectedDay = buildCorrectionStep('corrected', 'history.day.details');

const history = { login: 'employee', path: '/history' } as const;

export const scenarios: Scenario[] = [
  { name: 'history', ...history, hasQueryStates: true },
  { name: 'history-night', ...history, login: 'nightWorker' },
  { name: 'history-empty', ...history, login: 'newCompanyHr' },
  {
    name: 'history-closed',
    ...history,
    prepare: async (page, translate) => {
      await showPreviousMonth(page, translate);
      await showPreviousMonth(page, translate);
      await page.getByText(translate('history.closed')).waitFor();
    },
  },
  { name: 'history-day', ...history, prepare: openCorrectedDay, hasQueryStates: true },
  {
    name: 'history-day-versions',
    ...history,
    prepare: async (page, translate) => {
      await openCorrectedDay(page, translate);
      await page
        .getByRole('heading', { name: translate('history.day.corrections'), exact: true })
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'history-day-not-accepted',
    ...history,
    login: 'longName',
    prepare: buildCorrectionStep('rejected_events', 'history.day.details'),
  },
  {
    name: 'history-of-report',
    login: 'manager',
    path: '/shifts',
    prepare: async (page, translate) => {
      await toggleSwitch(page, translate('team.title'));
      await pressButton(page, /^Amara Diallo/);
    },
  },
  {
    name: 'correction',
    ...history,
    login: 'nightWorker',
    prepare: buildCorrectionStep('missing_clock_out'),
    hasQueryStates: true,
  },
  { name: 'correction-repeated', ...history, prepare: buildCorrectionStep('corrected') },
  {
    name: 'correction-form-errors',
    ...history,
    login: 'nightWorker',
    prepare: buildCorrectionStep('missing_clock_out', 'corrections.send'),
  },
  { name: 'correction-refused', login: 'employee', path: '/corrections/new?date=2099-01-05' },
];
