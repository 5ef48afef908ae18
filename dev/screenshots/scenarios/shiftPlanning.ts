import type { Scenario, ScenarioStep } from '../scenario';
import {
  buildPressStep,
  pickDateTime,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../scenarioSteps';

const PLANNER = { login: 'hr', path: '/admin/shifts' } as const;
const ASSIGN_FORM = { login: 'hr', path: '/admin/shifts/new' } as const;
const COPY_FORM = { login: 'hr', path: '/admin/shifts/copy' } as const;

const openEmployeePlanner: ScenarioStep = async (page, translate) => {
  await selectOption(page, 'Harbour Warehouse');
  await pressButton(page, translate('team.nextWeek'));
  await pressButton(page, /^Amara Diallo/);
};

const openShiftForm: ScenarioStep = async (page, translate) => {
  await openEmployeePlanner(page, translate);
  await pressButton(page, /^\S+ \d.*, 8\sh, Harbour Warehouse/);
};

export const scenarios: Scenario[] = [
  { name: 'planning', ...PLANNER, hasQueryStates: true },
  { name: 'planning-no-centers', ...PLANNER, login: 'newCompanyHr' },
  { name: 'planning-employee', ...PLANNER, prepare: openEmployeePlanner, hasQueryStates: true },
  {
    name: 'planning-assign',
    ...ASSIGN_FORM,
    prepare: async (page, translate) => {
      await pickDateTime(page, translate('shiftPlanning.start'), '22:00');
      await pickDateTime(page, translate('shiftPlanning.end'), '06:00');
      await toggleSwitch(page, translate('shiftPlanning.repeatWeekly'));
    },
    hasQueryStates: true,
  },
  {
    name: 'planning-assign-form-errors',
    ...ASSIGN_FORM,
    login: 'newCompanyHr',
    prepare: buildPressStep('shiftPlanning.review.open'),
  },
  { name: 'planning-copy', ...COPY_FORM, hasQueryStates: true },
  { name: 'planning-people', ...COPY_FORM, prepare: buildPressStep('shiftPlanning.people') },
  {
    name: 'planning-review',
    ...COPY_FORM,
    prepare: async (page, translate) => {
      await pressButton(page, translate('shiftPlanning.review.open'));
      await page.getByText(translate('shiftPlanning.review.title')).waitFor();
    },
  },
  { name: 'planning-edit', ...PLANNER, prepare: openShiftForm, hasQueryStates: true },
  {
    name: 'planning-delete',
    ...PLANNER,
    prepare: async (page, translate) => {
      await openShiftForm(page, translate);
      await pressButton(page, translate('shiftPlanning.edit.deleteLabels.one'));
    },
  },
];
