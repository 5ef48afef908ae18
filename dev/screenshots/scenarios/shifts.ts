import type { Scenario, ScenarioStep } from '../scenario';
import { selectOption, toggleSwitch } from '../scenarioSteps';

const showCalendar: ScenarioStep = (page, translate) =>
  selectOption(page, translate('shifts.calendar'));

const showTeam: ScenarioStep = (page, translate) => toggleSwitch(page, translate('team.title'));

function buildCenterStep(centerName: string): ScenarioStep {
  return async (page, translate) => {
    await showTeam(page, translate);
    await selectOption(page, centerName);
  };
}

const shifts = { login: 'employee', path: '/shifts' } as const;
const team = { login: 'manager', path: '/shifts' } as const;

export const scenarios: Scenario[] = [
  { name: 'shifts-list', ...shifts, hasQueryStates: true },
  { name: 'shifts-list-night', ...shifts, login: 'nightWorker' },
  { name: 'shifts-empty', ...shifts, login: 'newCompanyHr' },
  { name: 'shifts-calendar', ...shifts, prepare: showCalendar },
  {
    name: 'team-week',
    ...team,
    prepare: showTeam,
    hasQueryStates: true,
    prepareQueryStates: showTeam,
  },
  {
    name: 'team-month',
    ...team,
    prepare: async (page, translate) => {
      await showTeam(page, translate);
      await selectOption(page, translate('team.month'));
    },
  },
  { name: 'team-long-name', ...team, login: 'hr', prepare: buildCenterStep('Old Town Store') },
  { name: 'team-no-results', ...team, prepare: buildCenterStep('Head Office') },
];
