import { createCallerContext } from '../../../dev/fixtures/context';
import {
  buildTestEmployee,
  createTestCenter,
  createTestHoliday,
  saveRecord,
} from '../../../dev/fixtures/records';
import { handleUpdateEmployee } from '../../../functions/src/employees/handleUpdateEmployee';
import { handleGetTimesheetTotals } from '../../../functions/src/timesheets/handleGetTimesheetTotals';
import { handleListTimesheets } from '../../../functions/src/timesheets/handleListTimesheets';
import {
  createPayrollCompany,
  createShift,
  MONTH,
  MONTH_END_RUN_AT,
  recordSession,
  toMadridInstant,
} from '../../support/payrollMonth';

const FIRST_PAGE = { month: MONTH, searchText: '', cursor: null };

let payroll;

beforeEach(async () => {
  payroll = await createPayrollCompany();
});

function addEmployees(count, overrides) {
  const saveEmployee = () => saveRecord('employees', buildTestEmployee(payroll.company, overrides));
  return Promise.all(Array.from({ length: count }, saveEmployee));
}

async function listNames(context, input = {}) {
  const { rows } = await handleListTimesheets(context, { ...FIRST_PAGE, ...input });
  return rows.map((row) => row.fullName);
}

test('pages through people with equal names without skipping or repeating one', async () => {
  await addEmployees(22, { fullName: 'Ana Gil' });
  const firstPage = await handleListTimesheets(payroll.hrContext, FIRST_PAGE);
  const cursor = firstPage.nextCursor;
  const secondPage = await handleListTimesheets(payroll.hrContext, { ...FIRST_PAGE, cursor });

  const ids = [...firstPage.rows, ...secondPage.rows].map((row) => row.employeeId);
  expect([firstPage.rows.length, new Set(ids).size, secondPage.nextCursor]).toEqual([20, 25, null]);
});

test('skips a whole page of people who left before the month', async () => {
  const deactivatedAt = toMadridInstant('2026-09-30', '23:00');
  await addEmployees(20, { fullName: 'Ana Gil', active: false, deactivatedAt });
  expect(await listNames(payroll.hrContext)).toEqual([
    'Elena Ruiz',
    'Lucía Moreno',
    'Marco Bianchi',
  ]);
});

test('counts neither an earlier leaver nor a later hire', async () => {
  await addEmployees(1, { active: false, deactivatedAt: toMadridInstant('2026-09-30', '23:00') });
  await addEmployees(1, { invitedAt: toMadridInstant('2026-11-01', '00:00') });
  const totals = await handleGetTimesheetTotals(payroll.hrContext, { month: MONTH });
  expect(totals.personCount).toBe(3);
});

test('searches by the start of a surname, whatever its letter case', async () => {
  expect(await listNames(payroll.hrContext, { searchText: 'MOR' })).toEqual(['Lucía Moreno']);
});

test("does not find someone outside a manager's team", async () => {
  const context = createCallerContext(payroll.manager, MONTH_END_RUN_AT);
  expect(await listNames(context, { searchText: 'elena' })).toEqual([]);
});

test("lists nobody of another company when given one of its people's cursor", async () => {
  const otherPayroll = await createPayrollCompany();
  const cursor = { sortName: '', employeeId: otherPayroll.employee.id };
  const { rows } = await handleListTimesheets(payroll.hrContext, { ...FIRST_PAGE, cursor });
  expect(rows.map((row) => row.employeeId)).toEqual(
    [payroll.hr, payroll.employee, payroll.manager].map(({ id }) => id),
  );
});

test('counts a missed shift, a 13 h day and a short rest as days to check', async () => {
  const { employee, hrContext } = payroll;
  await createShift(payroll, employee, '2026-10-05', ['09:00', '17:00'], 480);
  await recordSession(employee, '2026-10-06', ['08:00', '21:00']);
  await recordSession(employee, '2026-10-07', ['06:00', '12:00']);
  const { rows } = await handleListTimesheets(hrContext, { ...FIRST_PAGE, searchText: 'lucia' });
  expect(rows[0].flaggedDayCount).toBe(3);
});

test("keeps the holiday minutes of a person's former default center", async () => {
  const { company, center, employee, hrContext } = payroll;
  await saveRecord('employees', { ...employee, defaultCenterId: center.id });
  await createTestHoliday(company, { date: '2026-10-09', centerId: center.id });
  await recordSession(employee, '2026-10-09', ['09:00', '17:00']);
  const changes = { defaultCenterId: (await createTestCenter(company)).id };
  await handleUpdateEmployee(hrContext, { employeeId: employee.id, changes });

  const { rows } = await handleListTimesheets(hrContext, { ...FIRST_PAGE, searchText: 'lucia' });
  expect(rows[0].totals.holidayMinutes).toBe(480);
});

test('gives no company difference while the month is running', async () => {
  const context = createCallerContext(payroll.hr, toMadridInstant('2026-10-20', '12:00'));
  expect((await handleGetTimesheetTotals(context, { month: MONTH })).differenceMinutes).toBeNull();
});
