import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

/** Searches the list, opens the person, then presses the buttons with the given keys in turn. */
function buildPersonScenario(name: string, searchText: string, ...keys: string[]): Scenario {
  const prepare = async (page: Page, translate: (key: string) => string): Promise<void> => {
    await page.getByRole('searchbox').fill(searchText);
    await page.getByRole('button', { name: searchText }).click();
    for (const key of keys) await page.getByRole('button', { name: translate(key) }).click();
  };
  return { name, login: 'hr', path: '/admin/employees', prepare };
}

export const scenarios: Scenario[] = [
  { name: 'employees', login: 'hr', path: '/admin/employees', hasQueryStates: true },
  { name: 'employees-not-signed-in', login: 'hr', path: '/admin/employees?group=not_signed_in' },
  { name: 'employees-empty', login: 'newCompanyHr', path: '/admin/employees?group=deactivated' },
  {
    name: 'employees-no-results',
    login: 'hr',
    path: '/admin/employees',
    prepare: (page) => page.getByRole('searchbox').fill('zz'),
  },
  { name: 'employee-invite', login: 'hr', path: '/admin/employees/new' },
  {
    name: 'employee-invite-errors',
    login: 'hr',
    path: '/admin/employees/new',
    prepare: (page, translate) =>
      page.getByRole('button', { name: translate('employees.form.send') }).click(),
  },
  buildPersonScenario('employee', 'Inmaculada'),
  buildPersonScenario('employee-invited', 'Aitana'),
  {
    name: 'employee-deactivated',
    login: 'hr',
    path: '/admin/employees?group=deactivated',
    prepare: (page) => page.getByRole('button', { name: 'Iker' }).click(),
  },
  {
    name: 'employee-edit',
    login: 'hr',
    path: '/admin/employees',
    prepare: async (page, translate) => {
      await page.getByRole('button', { name: 'Amara' }).click();
      await page.getByRole('button', { name: translate('employees.person.edit') }).click();
      await page.getByRole('checkbox').last().click();
      await page.getByText(translate('employees.form.allowanceHint')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'employee-manager-picker',
    login: 'hr',
    path: '/admin/employees/new',
    prepare: (page, translate) =>
      page.getByRole('button', { name: translate('employees.fields.manager') }).click(),
  },
  buildPersonScenario('employee-change-email', 'Marco', 'employees.changeEmail.title'),
  buildPersonScenario('employee-deactivate', 'Marco', 'employees.deactivate.action'),
];
