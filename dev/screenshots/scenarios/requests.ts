import type { Scenario, ScenarioStep } from '../scenario';
import { buildPressStep, pickDateTime, pressButton, selectOption } from '../scenarioSteps';

const CURRENT_YEAR = new Date().getFullYear();

/** Opens HR's view of one person's requests, then presses the buttons labelled by `keys`. */
function buildEmployeeRequestsStep(...keys: string[]): ScenarioStep {
  return async (page, translate) => {
    await pressButton(page, /^Amara Diallo/);
    await page.waitForURL(/employees\/[^/]+$/);
    await page.goto(`${page.url()}/requests`);
    await page.getByText(translate('requests.adjustments.add')).waitFor();
    await buildPressStep(...keys)(page, translate);
  };
}

function buildLeaveForm(startDate: string, endDate: string): Omit<Scenario, 'name'> {
  return {
    login: 'employee',
    path: `/requests/new?date=${startDate}`,
    prepare: (page, translate) => pickDateTime(page, translate('requests.form.to'), endDate),
  };
}

const requests = { login: 'employee', path: '/requests' } as const;
const employees = { login: 'hr', path: '/admin/employees' } as const;

export const scenarios: Scenario[] = [
  { name: 'requests', ...requests, hasQueryStates: true },
  { name: 'requests-empty', ...requests, login: 'newCompanyHr' },
  { name: 'requests-manager', ...requests, login: 'manager' },
  {
    name: 'requests-no-results',
    ...requests,
    prepare: (page, translate) => selectOption(page, translate('common.categories.absence')),
  },
  {
    name: 'requests-year',
    ...requests,
    prepare: (page, translate) => pressButton(page, `${translate('requests.balance.year')}, `),
  },
  {
    name: 'requests-detail',
    ...requests,
    prepare: (page, translate) => pressButton(page, `${translate('common.categories.sick')}, `),
    hasQueryStates: true,
  },
  {
    name: 'requests-cancel',
    ...requests,
    settings: { notificationPermission: 'undetermined' },
    prepare: buildPressStep('requests.status.pending', 'requests.detail.cancel'),
  },
  { name: 'requests-calendar', ...requests, path: '/requests/calendar', hasQueryStates: true },
  { name: 'requests-calendar-empty', login: 'newCompanyHr', path: '/requests/calendar' },
  // The seed has a company holiday on 19 March.
  {
    name: 'requests-new',
    ...buildLeaveForm(`${CURRENT_YEAR}-03-16`, `${CURRENT_YEAR}-03-20`),
    hasQueryStates: true,
  },
  {
    name: 'requests-new-over-balance',
    ...buildLeaveForm(`${CURRENT_YEAR + 1}-07-01`, `${CURRENT_YEAR + 1}-08-31`),
  },
  {
    name: 'requests-new-form-errors',
    login: 'employee',
    path: '/requests/new?category=documentation',
    prepare: buildPressStep('requests.form.send'),
  },
  { name: 'requests-new-correction', login: 'employee', path: '/requests/new?category=correction' },
  {
    name: 'requests-of-employee',
    ...employees,
    prepare: buildEmployeeRequestsStep(),
    hasQueryStates: true,
  },
  {
    name: 'requests-adjustment',
    ...employees,
    prepare: buildEmployeeRequestsStep('requests.adjustments.add', 'requests.adjustments.save'),
    hasQueryStates: true,
  },
  {
    name: 'requests-on-behalf',
    ...employees,
    prepare: buildEmployeeRequestsStep('requests.fileLeave'),
  },
];
