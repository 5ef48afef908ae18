import type { Scenario } from '../scenario';
import { buildPressStep, pressButton } from '../scenarioSteps';

const TIMESHEETS = { login: 'hr', path: '/team/timesheets' } as const;

export const scenarios: Scenario[] = [
  { name: 'timesheets', ...TIMESHEETS, hasQueryStates: true },
  { name: 'timesheets-manager', ...TIMESHEETS, login: 'manager' },
  { name: 'timesheets-this-month', ...TIMESHEETS, prepare: buildPressStep('common.nextMonth') },
  { name: 'timesheets-closed', ...TIMESHEETS, prepare: buildPressStep('common.previousMonth') },
  { name: 'timesheets-empty', login: 'newCompanyHr', path: '/team/timesheets?month=2020-01' },
  {
    name: 'timesheets-no-results',
    ...TIMESHEETS,
    prepare: async (page, translate) => {
      await pressButton(page, translate('common.search'));
      await page.getByRole('searchbox').fill('zzz');
      await page.getByText(translate('common.noResults.title')).waitFor();
    },
  },
  { name: 'timesheets-export', ...TIMESHEETS, prepare: buildPressStep('timesheets.export.action') },
  { name: 'timesheets-close', ...TIMESHEETS, prepare: buildPressStep('timesheets.close.action') },
  {
    name: 'timesheets-reopen-form-errors',
    ...TIMESHEETS,
    prepare: buildPressStep(
      'common.previousMonth',
      'timesheets.reopen.action',
      'timesheets.reopen.confirm',
    ),
  },
];
