import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

type Translate = (key: string) => string;

function pressControl(
  page: Page,
  role: 'button' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).last().click();
}

async function showTeam(page: Page, translate: Translate): Promise<void> {
  await pressControl(page, 'switch', translate('team.title'));
}

async function openPlannerOfLucia(page: Page, translate: Translate): Promise<void> {
  await pressControl(page, 'radio', 'Harbour Warehouse');
  await pressControl(page, 'button', translate('team.nextWeek'));
  await pressControl(page, 'button', /^Lucía Moreno/);
}

async function openShiftForm(page: Page, translate: Translate): Promise<void> {
  await openPlannerOfLucia(page, translate);
  await pressControl(page, 'button', /^\S+ \d.*, 8 h, Harbour Warehouse/);
}

export const scenarios: Scenario[] = [
  { name: 'shifts-list', login: 'employee', path: '/shifts', hasQueryStates: true },
  { name: 'shifts-list-night', login: 'nightWorker', path: '/shifts' },
  { name: 'shifts-empty', login: 'newCompanyHr', path: '/shifts' },
  {
    name: 'shifts-calendar',
    login: 'employee',
    path: '/shifts',
    prepare: (page, translate) => pressControl(page, 'radio', translate('shifts.calendar')),
  },
  { name: 'team-week', login: 'manager', path: '/shifts', prepare: showTeam },
  {
    name: 'team-month',
    login: 'manager',
    path: '/shifts',
    prepare: async (page: Page, translate: Translate): Promise<void> => {
      await showTeam(page, translate);
      await pressControl(page, 'radio', translate('team.month'));
    },
  },
  {
    name: 'team-no-results',
    login: 'manager',
    path: '/shifts',
    prepare: async (page: Page, translate: Translate): Promise<void> => {
      await showTeam(page, translate);
      await pressControl(page, 'radio', 'Head Office');
    },
  },
  { name: 'presence', login: 'hr', path: '/admin/presence?status=working', hasQueryStates: true },
  { name: 'presence-empty', login: 'newCompanyHr', path: '/admin/presence?status=not_in' },
  { name: 'planning', login: 'hr', path: '/admin/shifts', hasQueryStates: true },
  { name: 'planning-no-centers', login: 'newCompanyHr', path: '/admin/shifts' },
  { name: 'planning-person', login: 'hr', path: '/admin/shifts', prepare: openPlannerOfLucia },
  {
    name: 'planning-assign-weekly',
    login: 'hr',
    path: '/admin/shifts/new',
    prepare: (page, translate) =>
      pressControl(page, 'switch', translate('shiftPlanning.repeatWeekly')),
  },
  {
    name: 'planning-assign-night',
    login: 'hr',
    path: '/admin/shifts/new',
    prepare: async (page: Page, translate: Translate): Promise<void> => {
      await pressControl(page, 'button', `${translate('shiftPlanning.end')}, 17:30`);
      await page.getByLabel('Picker value').fill('01:00');
      await pressControl(page, 'button', 'Confirm value');
    },
  },
  {
    name: 'planning-assign-form-errors',
    login: 'hr',
    path: '/admin/shifts/new',
    prepare: (page, translate) =>
      pressControl(page, 'button', translate('shiftPlanning.review.open')),
  },
  { name: 'planning-copy', login: 'hr', path: '/admin/shifts/copy' },
  {
    name: 'planning-review',
    login: 'hr',
    path: '/admin/shifts/copy',
    prepare: async (page: Page, translate: Translate): Promise<void> => {
      await pressControl(page, 'button', translate('shiftPlanning.review.open'));
      await page.getByText(translate('shiftPlanning.review.title')).waitFor();
    },
  },
  { name: 'planning-edit', login: 'hr', path: '/admin/shifts', prepare: openShiftForm },
  {
    name: 'planning-delete',
    login: 'hr',
    path: '/admin/shifts',
    prepare: async (page: Page, translate: Translate): Promise<void> => {
      await openShiftForm(page, translate);
      await pressControl(page, 'button', translate('shiftPlanning.edit.deleteLabels.one'));
    },
  },
];
