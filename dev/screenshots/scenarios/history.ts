import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

type Translate = (key: string) => string;

/** Early in a month, the seed's latest flagged day lies in the previous one. */
async function openFlaggedDay(page: Page, translate: Translate, flag: string): Promise<void> {
  const row = page.getByRole('button', { name: translate(`history.flags.${flag}`) }).first();
  await page.getByRole('button', { name: translate('history.statement.share') }).waitFor();
  const isInCurrentMonth = await row.waitFor({ timeout: 3000 }).then(
    () => true,
    () => false,
  );
  if (!isInCurrentMonth) await showPreviousMonth(page, translate);
  await row.click();
  await page
    .getByRole('heading', { name: translate('history.day.entries'), exact: true })
    .waitFor();
}

function showPreviousMonth(page: Page, translate: Translate): Promise<void> {
  return page.getByRole('button', { name: translate('common.previousMonth') }).click();
}

async function openCorrection(page: Page, translate: Translate): Promise<void> {
  await openFlaggedDay(page, translate, 'missing_clock_out');
  await page
    .getByRole('button', { name: translate('corrections.request') })
    .last()
    .click();
  await page.getByRole('button', { name: translate('corrections.addBreak') }).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'history', login: 'employee', path: '/history', hasQueryStates: true },
  { name: 'history-night', login: 'nightWorker', path: '/history' },
  {
    name: 'history-closed',
    login: 'employee',
    path: '/history',
    prepare: async (page, translate) => {
      await showPreviousMonth(page, translate);
      await showPreviousMonth(page, translate);
      await page.getByText(translate('history.closed')).waitFor();
    },
  },
  { name: 'history-empty', login: 'newCompanyHr', path: '/history' },
  {
    name: 'history-day-corrected',
    login: 'employee',
    path: '/history',
    prepare: (page, translate) => openFlaggedDay(page, translate, 'corrected'),
  },
  {
    name: 'history-day-versions',
    login: 'employee',
    path: '/history',
    prepare: async (page, translate) => {
      await openFlaggedDay(page, translate, 'corrected');
      await page
        .getByRole('heading', { name: translate('history.day.corrections'), exact: true })
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'history-day-not-accepted',
    login: 'longName',
    path: '/history',
    prepare: (page, translate) => openFlaggedDay(page, translate, 'rejected_events'),
  },
  { name: 'correction', login: 'nightWorker', path: '/history', prepare: openCorrection },
  {
    name: 'correction-form-errors',
    login: 'nightWorker',
    path: '/history',
    prepare: async (page, translate) => {
      await openCorrection(page, translate);
      await page.getByRole('button', { name: translate('corrections.send') }).click();
    },
  },
  {
    name: 'correction-refused',
    login: 'employee',
    path: '/corrections/new?date=2099-01-05',
    hasQueryStates: true,
  },
];
