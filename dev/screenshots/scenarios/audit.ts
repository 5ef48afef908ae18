import type { Scenario } from '../scenario';
import { selectOption } from '../scenarioSteps';

const LOG = { login: 'hr', path: '/admin/activity-log' } as const;

export const scenarios: Scenario[] = [
  { name: 'activity-log', ...LOG, hasQueryStates: true },
  {
    name: 'activity-log-entry',
    ...LOG,
    prepare: async (page, translate) => {
      await selectOption(page, translate('audit.areas.people'));
      const name = translate('audit.actions.employee_updated');
      await page.getByRole('button', { name }).first().click();
    },
  },
  {
    name: 'activity-log-empty',
    ...LOG,
    login: 'newCompanyHr',
    prepare: (page, translate) => selectOption(page, translate('audit.areas.people')),
  },
];
