import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function openTimezoneSheet(page: Page, translate: (key: string) => string): Promise<void> {
  await pressButton(page, translate('company.settings.timezone'));
}

export const scenarios: Scenario[] = [
  { name: 'settings', login: 'hr', path: '/admin/settings' },
  {
    name: 'settings-activities',
    login: 'hr',
    path: '/admin/settings',
    prepare: (page, translate) =>
      page.getByText(translate('company.activities.hint')).scrollIntoViewIfNeeded(),
  },
  { name: 'company-timezones', login: 'hr', path: '/admin/company', prepare: openTimezoneSheet },
  {
    name: 'company-new-timezone',
    login: 'hr',
    path: '/admin/company',
    prepare: async (page, translate) => {
      await openTimezoneSheet(page, translate);
      await page.getByRole('radio', { name: 'Europe/Lisbon' }).click();
    },
  },
  { name: 'activity-new', login: 'hr', path: '/admin/activities/new' },
  {
    name: 'activity-edit',
    login: 'hr',
    path: '/admin/settings',
    prepare: (page) => pressButton(page, /^Remote work/),
  },
  { name: 'centers', login: 'hr', path: '/admin/centers', hasQueryStates: true },
  { name: 'centers-empty', login: 'newCompanyHr', path: '/admin/centers' },
  {
    name: 'center-new',
    login: 'newCompanyHr',
    path: '/admin/centers/new',
    prepare: (page, translate) => pressButton(page, translate('company.centers.useMyLocation')),
  },
  {
    name: 'center-form-errors',
    login: 'newCompanyHr',
    path: '/admin/centers/new',
    settings: { location: 'denied' },
    prepare: async (page, translate) => {
      await pressButton(page, translate('company.centers.useMyLocation'));
      await pressButton(page, translate('common.save'));
    },
  },
  {
    name: 'center-remove',
    login: 'hr',
    path: '/admin/centers',
    prepare: async (page, translate) => {
      await pressButton(page, /^Harbour Warehouse/);
      await pressButton(page, translate('company.centers.remove'));
    },
  },
  { name: 'activity-log', login: 'hr', path: '/admin/activity-log', hasQueryStates: true },
  {
    name: 'activity-log-entry',
    login: 'hr',
    path: '/admin/activity-log',
    prepare: async (page, translate) => {
      await page.getByRole('radio', { name: translate('audit.areas.people') }).click();
      await pressButton(page, translate('audit.actions.employee_updated'));
    },
  },
  {
    name: 'activity-log-empty',
    login: 'newCompanyHr',
    path: '/admin/activity-log',
    prepare: (page, translate) =>
      page.getByRole('radio', { name: translate('audit.areas.people') }).click(),
  },
  { name: 'admin-forbidden', login: 'manager', path: '/admin/settings' },
];
