import { chooseFiles } from '../chooseFiles';
import type { Scenario, ScenarioStep } from '../scenario';
import { pressButton } from '../scenarioSteps';

const IMPORT = { login: 'hr', path: '/admin/employees/import' } as const;

const HEADER = 'Full name;E-mail;Employee ID;Position;Work center;Manager;Vacation days';

const VALID_ROWS = [
  'Irene Campos;irene.campos@example.com;E-0210;Shift lead;Harbour Warehouse;E-0001;23',
  'Yusuf Demir;yusuf.demir@example.com;E-0211;Picker;Harbour Warehouse;E-0210;22,5',
  'Ana Belén Quintanilla de los Santos;anabelen.quintanilla@example.com;E-0212;Cashier;;E-0014;',
  'Lucía Moreno;lucia@example.com;E-0142;Warehouse operator;Harbour Warehouse;E-0009;22',
];

const INVALID_ROWS = [
  'Irene Campos;irene.campos@example;E-0210;Shift lead;North Depot;E-0001;23',
  'Yusuf Demir;yusuf.demir@example.com;E-0210;Picker;Harbour Warehouse;E-0999;many',
];

function buildFileStep(rows: string[], encoding: 'utf8' | 'latin1' = 'utf8'): ScenarioStep {
  return async (page, translate) => {
    const buffer = Buffer.from([HEADER, ...rows].join('\n'), encoding);
    const file = { name: 'new-staff.csv', mimeType: 'text/csv', buffer };
    await chooseFiles(page, translate('employeeImport.chooseFile'), [file]);
    const name = translate('employeeImport.chooseAnotherFile');
    await page.getByRole('button', { name, disabled: false }).waitFor();
  };
}

export const scenarios: Scenario[] = [
  { name: 'employee-import', ...IMPORT },
  { name: 'employee-import-preview', ...IMPORT, prepare: buildFileStep(VALID_ROWS) },
  { name: 'employee-import-problems', ...IMPORT, prepare: buildFileStep(INVALID_ROWS) },
  { name: 'employee-import-not-utf8', ...IMPORT, prepare: buildFileStep(VALID_ROWS, 'latin1') },
  {
    name: 'employee-import-done',
    ...IMPORT,
    prepare: async (page, translate) => {
      await buildFileStep(VALID_ROWS)(page, translate);
      // The request is answered here, so the seed stays unchanged.
      await page.route('**/importEmployees', (route) => route.fulfill({ json: { result: null } }));
      await pressButton(page, /^(Import|Importar) 3/);
      await page.getByText(translate('employeeImport.done.viewEmployees')).waitFor();
    },
  },
];
