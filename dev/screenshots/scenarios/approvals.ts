import type { Scenario, ScenarioStep } from '../scenario';
import { buildPressStep, pressButton, selectOption } from '../scenarioSteps';

const showDecided: ScenarioStep = (page, translate) =>
  selectOption(page, translate('approvals.decided'));

/** Opens an approved vacation, then presses the buttons labelled by `keys`. */
function buildApprovedLeaveStep(...keys: string[]): ScenarioStep {
  return async (page, translate) => {
    await showDecided(page, translate);
    await pressButton(page, `Amara Diallo, ${translate('common.categories.vacation')}`);
    await buildPressStep(...keys)(page, translate);
  };
}

const approvals = { login: 'manager', path: '/team/approvals' } as const;

export const scenarios: Scenario[] = [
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
    prepare: buildPressStep('approvals.decisions.declined.action'),
  },
  {
    name: 'approvals-correction',
    ...approvals,
    prepare: (page, translate) =>
      pressButton(page, `Amara Diallo, ${translate('common.categories.correction')}`),
  },
  { name: 'approvals-decided', ...approvals, prepare: showDecided },
  { name: 'approvals-leave', ...approvals, prepare: buildApprovedLeaveStep() },
  {
    name: 'approvals-shorten',
    ...approvals,
    prepare: buildApprovedLeaveStep('approvals.amend.shorten', 'approvals.amend.shortenConfirm'),
    hasQueryStates: true,
  },
  {
    name: 'approvals-revoke',
    ...approvals,
    prepare: buildApprovedLeaveStep('approvals.amend.revoke'),
  },
];
