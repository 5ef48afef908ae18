import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

type Translate = (key: string) => string;

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

/** A week in a month that has a company holiday on the 19th. */
function getLeaveDate(day: number): string {
  return `${new Date().getFullYear()}-03-${day}`;
}

async function pickEndDate(page: Page, translate: Translate, date: string): Promise<void> {
  await pressButton(page, new RegExp(`^${translate('requests.form.to')}, `));
  await page.getByLabel('Picker value').fill(date);
  await pressButton(page, 'Confirm value');
}

async function openApprovedLeave(page: Page, translate: Translate): Promise<void> {
  await selectOption(page, translate('approvals.decided'));
  await pressButton(page, new RegExp(`^Amara Diallo, ${translate('common.categories.vacation')}`));
}

async function openEmployeeRequests(page: Page, translate: Translate): Promise<void> {
  await pressButton(page, /^Amara Diallo/);
  await page.waitForURL(/employees\/[^/]+$/);
  await page.goto(`${page.url()}/requests`);
  await page.getByText(translate('requests.adjustments.add')).waitFor();
}

const newRequest = { login: 'employee', path: `/requests/new?date=${getLeaveDate(16)}` } as const;
const approvals = { login: 'manager', path: '/team/approvals' } as const;

export const scenarios: Scenario[] = [
  { name: 'requests', login: 'employee', path: '/requests', hasQueryStates: true },
  { name: 'requests-empty', login: 'newCompanyHr', path: '/requests' },
  { name: 'requests-manager', login: 'manager', path: '/requests' },
  {
    name: 'requests-no-results',
    login: 'employee',
    path: '/requests',
    prepare: (page, translate) => selectOption(page, translate('common.categories.absence')),
  },
  {
    name: 'requests-year',
    login: 'employee',
    path: '/requests',
    prepare: (page, translate) =>
      pressButton(page, new RegExp(`^${translate('requests.balance.year')}, `)),
  },
  {
    name: 'requests-detail',
    login: 'employee',
    path: '/requests',
    prepare: (page, translate) =>
      pressButton(page, new RegExp(`^${translate('common.categories.sick')}, `)),
  },
  {
    name: 'requests-cancel',
    login: 'employee',
    path: '/requests',
    settings: { notificationPermission: 'undetermined' },
    prepare: async (page, translate) => {
      await pressButton(page, new RegExp(`, ${translate('requests.status.pending')}$`));
      await pressButton(page, translate('requests.detail.cancel'));
    },
  },
  {
    name: 'requests-calendar',
    login: 'employee',
    path: '/requests/calendar',
    hasQueryStates: true,
  },
  {
    name: 'requests-new',
    ...newRequest,
    prepare: (page, translate) => pickEndDate(page, translate, getLeaveDate(20)),
  },
  {
    name: 'requests-new-over-balance',
    ...newRequest,
    path: `/requests/new?date=${new Date().getFullYear() + 1}-07-01`,
    prepare: (page, translate) =>
      pickEndDate(page, translate, `${new Date().getFullYear() + 1}-08-31`),
  },
  {
    name: 'requests-new-form-errors',
    login: 'employee',
    path: '/requests/new?category=documentation',
    prepare: (page, translate) => pressButton(page, translate('requests.form.send')),
  },
  { name: 'requests-new-correction', login: 'employee', path: '/requests/new?category=correction' },
  { name: 'approvals', ...approvals, hasQueryStates: true },
  { name: 'approvals-empty', ...approvals, login: 'newCompanyHr' },
  {
    name: 'approvals-select',
    ...approvals,
    login: 'hr',
    prepare: async (page, translate) => {
      await pressButton(page, translate('approvals.select'));
      await page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'approvals-decline',
    ...approvals,
    prepare: (page, translate) =>
      pressButton(page, translate('approvals.decisions.declined.action')),
  },
  {
    name: 'approvals-decided',
    ...approvals,
    prepare: (page, translate) => selectOption(page, translate('approvals.decided')),
  },
  { name: 'approvals-leave', ...approvals, prepare: openApprovedLeave },
  {
    name: 'approvals-shorten',
    ...approvals,
    prepare: async (page, translate) => {
      await openApprovedLeave(page, translate);
      await pressButton(page, translate('approvals.amend.shorten'));
      await pressButton(page, translate('approvals.amend.shortenConfirm'));
    },
  },
  {
    name: 'approvals-revoke',
    ...approvals,
    prepare: async (page, translate) => {
      await openApprovedLeave(page, translate);
      await pressButton(page, translate('approvals.amend.revoke'));
    },
  },
  {
    name: 'requests-of-employee',
    login: 'hr',
    path: '/admin/employees',
    prepare: openEmployeeRequests,
  },
  {
    name: 'requests-adjustment',
    login: 'hr',
    path: '/admin/employees',
    prepare: async (page, translate) => {
      await openEmployeeRequests(page, translate);
      await pressButton(page, translate('requests.adjustments.add'));
    },
  },
  {
    name: 'requests-on-behalf',
    login: 'hr',
    path: '/admin/employees',
    prepare: async (page, translate) => {
      await openEmployeeRequests(page, translate);
      await pressButton(page, translate('requests.employee.fileLeave'));
    },
  },
];
