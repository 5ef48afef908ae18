import type { Scenario } from '../scenario';
import { buildPressStep, pressButton, selectOption } from '../scenarioSteps';

const SETTINGS = { login: 'hr', path: '/admin/settings' } as const;
const COMPANY_FORM = { login: 'hr', path: '/admin/company' } as const;
const CENTERS = { login: 'hr', path: '/admin/centers' } as const;
const CENTER_FORM = { login: 'newCompanyHr', path: '/admin/centers/new' } as const;

export const scenarios: Scenario[] = [
  { name: 'settings', ...SETTINGS },
  { name: 'settings-forbidden', ...SETTINGS, login: 'manager' },
  {
    name: 'settings-activities',
    ...SETTINGS,
    prepare: (page, translate) =>
      page.getByText(translate('company.activities.hint')).scrollIntoViewIfNeeded(),
    hasQueryStates: true,
    prepareQueryStates: async (page) => {
      await page.getByRole('radio').first().hover();
      await page.mouse.wheel(0, 1000);
    },
  },
  {
    name: 'company-timezones',
    ...COMPANY_FORM,
    prepare: buildPressStep('company.settings.timezone'),
  },
  {
    name: 'company-details',
    ...COMPANY_FORM,
    prepare: async (page, translate) => {
      await pressButton(page, translate('company.settings.timezone'));
      await selectOption(page, 'Europe/Lisbon');
    },
    hasQueryStates: true,
  },
  {
    name: 'activity-form-errors',
    login: 'hr',
    path: '/admin/activities/new',
    prepare: buildPressStep('common.save'),
  },
  {
    name: 'activity-edit',
    ...SETTINGS,
    prepare: (page) => pressButton(page, /^Remote work/),
    hasQueryStates: true,
  },
  { name: 'centers', ...CENTERS, hasQueryStates: true },
  { name: 'centers-empty', ...CENTERS, login: 'newCompanyHr' },
  { name: 'center-new', ...CENTER_FORM, prepare: buildPressStep('company.centers.useMyLocation') },
  {
    name: 'center-form-errors',
    ...CENTER_FORM,
    settings: { location: 'denied' },
    prepare: buildPressStep('company.centers.useMyLocation', 'common.save'),
  },
  {
    name: 'center-remove',
    ...CENTERS,
    prepare: async (page, translate) => {
      await pressButton(page, /^Harbour Warehouse/);
      await pressButton(page, translate('company.centers.remove'));
    },
    hasQueryStates: true,
  },
];
