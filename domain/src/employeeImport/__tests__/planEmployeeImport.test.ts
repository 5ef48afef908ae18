import { findImportHeader } from '../importColumns';
import { planEmployeeImport } from '../planEmployeeImport';
import { readImportRows } from '../readImportRows';

const ANA = { Name: 'Ana Gil', Email: 'ana@example.com', 'Employee ID': '0042' };
const LEO = { Name: 'Leo Paz', Email: 'leo@example.com', 'Employee ID': '0043' };

const existingPeople = [
  { fullName: 'Eva Sol', email: 'eva@example.com', employeeNo: 'E-1', role: 'hr', active: true },
  {
    fullName: 'Max Rey',
    email: 'max@example.com',
    employeeNo: 'E-2',
    role: 'employee',
    active: true,
  },
  {
    fullName: 'Eva Sol',
    email: 'sol@example.com',
    employeeNo: 'E-3',
    role: 'manager',
    active: false,
  },
];
const centers = [
  { id: 'north', name: 'Almacén Norte', archived: false },
  { id: 'old', name: 'Old Depot', archived: true },
];

function planTable(table) {
  const header = findImportHeader(table);
  const rows = readImportRows(table, header);
  const unavailableEmails = new Set(['taken@example.com']);
  return planEmployeeImport({ header, rows, centers, existingPeople, unavailableEmails });
}

function planRecords(...records) {
  const columnNames = [...new Set(records.flatMap(Object.keys))];
  const rows = records.map((record) => columnNames.map((name) => record[name] ?? ''));
  return planTable([columnNames, ...rows]);
}

function listProblems({ problems }) {
  return problems.map(({ rowNumber, columnName, code }) => [rowNumber, columnName, code]);
}

test('reads Spanish columns, split names and a decimal comma', () => {
  const { batches } = planRecords({
    NOMBRE: 'Ana',
    Apellidos: ' Gil\u00a0Ríos ',
    'Correo electrónico': 'Ana@Example.com',
    'Nº de empleado': '0042',
    Puesto: 'Cajera',
    Departamento: 'Tienda',
    'Centro de trabajo': 'almacen norte',
    Responsable: 'e-1',
    Rol: 'RR. HH.',
    'Días de vacaciones': '22,5',
    'Días laborables': 'L-J',
  });
  expect(batches.flat()).toEqual([
    {
      fullName: 'Ana Gil Ríos',
      email: 'ana@example.com',
      employeeNo: '0042',
      position: 'Cajera',
      department: 'Tienda',
      defaultCenterId: 'north',
      managerEmail: 'eva@example.com',
      role: 'hr',
      annualLeaveDays: 22.5,
      workWeekdays: [1, 2, 3, 4],
    },
  ]);
});

test.each([
  ['Name', '', 'required'],
  ['Name', 'a'.repeat(121), 'too_long'],
  ['Email', 'ana@example', 'invalid_email'],
  ['Email', 'taken@example.com', 'email_in_use'],
  ['Employee ID', 'e-2', 'employee_no_in_use'],
  ['Employee ID', '1.23457E+11', 'converted_value'],
  ['Employee ID', { type: 'date', text: '2027-01-02' }, 'converted_value'],
  ['Employee ID', '#N/A', 'error_value'],
  ['Position', '#¡REF!', 'error_value'],
  ['Manager', { type: 'number', text: '1.1', value: 1.1 }, 'converted_value'],
  ['Role', 'Cook', 'invalid_role'],
  ['Vacation days', '22.3', 'invalid_allowance'],
  ['Vacation days', '1.500', 'invalid_allowance'],
  ['Working days', '5', 'invalid_weekdays'],
  ['Center', 'Old Depot', 'unknown_center'],
  ['Manager', 'E-9', 'unknown_manager'],
  ['Manager', 'Eva Sol', 'ambiguous_manager'],
  ['Manager', 'E-2', 'manager_not_eligible'],
  ['Manager', 'E-3', 'manager_not_eligible'],
  ['Manager', '0042', 'manager_cycle'],
])('reports %s %p as %s', (columnName, value, expectedCode) => {
  const preview = planRecords({ ...ANA, [columnName]: value });
  expect(listProblems(preview)).toEqual([[2, columnName, expectedCode]]);
});

test('accepts an employee number that starts with a number sign', () => {
  expect(planRecords({ ...ANA, 'Employee ID': '#0042' }).problems).toEqual([]);
});

test('plans nobody while any row has a problem', () => {
  expect(planRecords(ANA, { ...LEO, Email: '' }).batches).toEqual([]);
});

test('names the earlier row of a repeated address', () => {
  expect(planRecords(ANA, { ...LEO, Email: 'ANA@example.com' }).problems).toMatchObject([
    { code: 'duplicate_value', rowNumber: 3, otherRowNumber: 2 },
  ]);
});

test('names a missing column once, and still checks the other columns', () => {
  const preview = planTable([
    ['FullName', 'WorkerID'],
    ['Ana Gil', '7'],
    ['Leo Paz', '7'],
  ]);
  expect(listProblems(preview)).toEqual([
    [1, null, 'missing_email_column'],
    [3, 'WorkerID', 'duplicate_value'],
  ]);
});

test('refuses two columns with the same name', () => {
  const preview = planRecords({ ...ANA, 'E-mail': 'other@example.com' });
  expect(listProblems(preview)).toEqual([[1, 'E-mail', 'duplicate_column']]);
});

test('prefers the work address, and lists the columns that it ignores', () => {
  const preview = planRecords({ ...ANA, 'Work email': 'work@example.com', Phone: '600' });
  expect(preview).toMatchObject({
    batches: [[{ email: 'work@example.com' }]],
    ignoredColumnNames: ['Email', 'Phone'],
  });
});

test('reports a row with more cells than the header', () => {
  const preview = planTable([Object.keys(ANA), [...Object.values(ANA), '5']]);
  expect(listProblems(preview)).toEqual([[2, null, 'extra_cells']]);
});

test('creates a manager from a later row first, with the manager role', () => {
  expect(planRecords({ ...ANA, Manager: 'Leo Paz' }, LEO).batches).toMatchObject([
    [{ fullName: 'Leo Paz', role: 'manager' }],
    [{ fullName: 'Ana Gil', managerEmail: 'leo@example.com' }],
  ]);
});

test('does not promote a manager whose role cell says employee', () => {
  const preview = planRecords({ ...ANA, Manager: '0043' }, { ...LEO, Role: 'Employee' });
  expect(listProblems(preview)).toEqual([[2, 'Manager', 'manager_not_eligible']]);
});

test('skips a person who is already in the company', () => {
  const preview = planRecords({ Name: 'Max Rey', Email: 'MAX@example.com', 'Employee ID': 'E-2' });
  expect(preview).toMatchObject({ batches: [], existingCount: 1, problems: [] });
});

test('counts the people who get the default allowance', () => {
  expect(planRecords({ ...ANA, Allowance: '25' }, LEO).defaultAllowanceCount).toBe(1);
});

test('splits 60 people into batches of at most 25', () => {
  const records = Array.from({ length: 60 }, (_, index) => ({
    ...ANA,
    Email: `person${index}@example.com`,
    'Employee ID': String(index),
  }));
  expect(planRecords(...records).batches.map((batch) => batch.length)).toEqual([25, 25, 10]);
});
