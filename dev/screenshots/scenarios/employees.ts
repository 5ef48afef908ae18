import type { Scenario, ScenarioStep } from '../scenario';
import { buildPressStep, pressButton } from '../scenarioSteps';

const LIST = { login: 'hr', path: '/admin/employees' } as const;
const INVITE_FORM = { login: 'hr', path: '/admin/employees/new' } as const;

/** Finds and opens an employee, then presses the buttons labelled by the translation `keys`. */
function buildEmployeeStep(searchText: string, ...keys: string[]): ScenarioStep {
  return async (page, translate) => {
    await page.getByRole('searchbox').fill(searchText);
    await pressButton(page, searchText);
    await buildPressStep(...keys)(page, translate);
  };
}

export const scenarios: Scenario[] = [
  { name: 'employees', ...LIST, hasQueryStates: true },
  { name: 'employees-empty', login: 'newCompanyHr', path: '/admin/employees?group=deactivated' },
  {
    name: 'employees-no-results',
    ...LIST,
    prepare: (page) => page.getByRole('searchbox').fill('zz'),
  },
  { name: 'employee-invite', ...INVITE_FORM },
  {
    name: 'employee-invite-form-errors',
    ...INVITE_FORM,
    prepare: buildPressStep('employees.form.send'),
  },
  {
    name: 'employee-manager-picker',
    ...INVITE_FORM,
    prepare: buildPressStep('employees.fields.manager'),
  },
  { name: 'employee', ...LIST, prepare: buildEmployeeStep('Inmaculada'), hasQueryStates: true },
  { name: 'employee-invited', ...LIST, prepare: buildEmployeeStep('Aitana') },
  {
    name: 'employee-deactivated',
    login: 'hr',
    path: '/admin/employees?group=deactivated',
    prepare: buildEmployeeStep('Iker'),
  },
  {
    name: 'employee-edit',
    ...LIST,
    prepare: async (page, translate) => {
      await buildEmployeeStep('Amara', 'employees.person.edit')(page, translate);
      await page.getByRole('checkbox').last().click();
      await page.getByText(translate('employees.form.allowanceHint')).scrollIntoViewIfNeeded();
    },
    hasQueryStates: true,
  },
  {
    name: 'employee-change-email',
    ...LIST,
    prepare: buildEmployeeStep('Marco', 'employees.changeEmail.title'),
    hasQueryStates: true,
  },
  {
    name: 'employee-deactivate',
    ...LIST,
    prepare: buildEmployeeStep('Marco', 'employees.deactivate.action'),
  },
];
