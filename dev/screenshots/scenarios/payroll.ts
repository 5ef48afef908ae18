import type { Scenario } from '../scenario';

type Prepare = NonNullable<Scenario['prepare']>;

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

function pressButtons(...keys: string[]): Prepare {
  return async (page, translate) => {
    for (const key of keys) {
      await page.getByRole('button', { name: translate(key), exact: true }).click();
    }
  };
}

function chooseFile(rows: string[], encoding: 'utf8' | 'latin1' = 'utf8'): Prepare {
  return async (page, translate) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButtons('employeeImport.chooseFile')(page, translate),
    ]);
    const buffer = Buffer.from([HEADER, ...rows].join('\n'), encoding);
    await fileChooser.setFiles({ name: 'new-staff.csv', mimeType: 'text/csv', buffer });
    const name = translate('employeeImport.chooseAnotherFile');
    await page.getByRole('button', { name, disabled: false }).waitFor();
  };
}

function enterSearchText(text: string): Prepare {
  return async (page, translate) => {
    await pressButtons('common.search')(page, translate);
    await page.getByRole('searchbox').fill(text);
    await page.getByText(translate('common.noResults.title')).waitFor();
  };
}

const timesheets = { login: 'hr', path: '/team/timesheets' } as const;
const employeeImport = { login: 'hr', path: '/admin/employees/import' } as const;

export const scenarios: Scenario[] = [
  { name: 'admin-home', login: 'hr', path: '/admin', hasQueryStates: true },
  { name: 'admin-setup', login: 'newCompanyHr', path: '/admin' },
  { name: 'timesheets', ...timesheets, hasQueryStates: true },
  { name: 'timesheets-manager', ...timesheets, login: 'manager' },
  { name: 'timesheets-this-month', ...timesheets, prepare: pressButtons('common.nextMonth') },
  { name: 'timesheets-closed', ...timesheets, prepare: pressButtons('common.previousMonth') },
  { name: 'timesheets-no-results', ...timesheets, prepare: enterSearchText('zzz') },
  { name: 'timesheets-empty', login: 'newCompanyHr', path: '/team/timesheets?month=2020-01' },
  { name: 'timesheets-export', ...timesheets, prepare: pressButtons('timesheets.export.action') },
  {
    name: 'timesheets-close',
    login: 'newCompanyHr',
    path: '/team/timesheets?month=2020-01',
    prepare: pressButtons('timesheets.close.action'),
  },
  {
    name: 'timesheets-reopen-form-errors',
    ...timesheets,
    prepare: pressButtons(
      'common.previousMonth',
      'timesheets.reopen.action',
      'timesheets.reopen.confirm',
    ),
  },
  { name: 'employee-import', ...employeeImport },
  { name: 'employee-import-preview', ...employeeImport, prepare: chooseFile(VALID_ROWS) },
  { name: 'employee-import-problems', ...employeeImport, prepare: chooseFile(INVALID_ROWS) },
  {
    name: 'employee-import-not-utf8',
    ...employeeImport,
    prepare: chooseFile(VALID_ROWS, 'latin1'),
  },
];
