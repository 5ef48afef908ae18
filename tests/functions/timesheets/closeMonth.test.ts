import { createCallerContext } from '../../../dev/fixtures/context';
import { saveRecord } from '../../../dev/fixtures/records';
import { submitTestRequest } from '../../../dev/fixtures/requests';
import { handleCloseMonth } from '../../../functions/src/timesheets/handleCloseMonth';
import { handleGetTimesheetTotals } from '../../../functions/src/timesheets/handleGetTimesheetTotals';
import { handleReopenMonth } from '../../../functions/src/timesheets/handleReopenMonth';
import { exportCsvRecords } from '../../support/payrollExport';
import {
  buildCorrectionDraft,
  createPayrollCompany,
  createShift,
  MONTH,
  MONTH_END_RUN_AT,
  recordSession,
  toMadridInstant,
} from '../../support/payrollMonth';
import { findRecords } from '../../support/serverRecords';

let payroll;

beforeEach(async () => {
  payroll = await createPayrollCompany();
});

const closeMonth = (context = payroll.hrContext) => handleCloseMonth(context, { month: MONTH });
const reopenMonth = (context = payroll.hrContext) =>
  handleReopenMonth(context, { month: MONTH, reason: 'Late sick note' });
const submitRequest = (draft) => submitTestRequest(payroll.employee, draft, MONTH_END_RUN_AT);
const findCompanyRecords = (collectionName, fields = {}) =>
  findRecords(collectionName, { companyId: payroll.company.id, ...fields });
const getTotals = () => handleGetTimesheetTotals(payroll.hrContext, { month: MONTH });

test("refuses a month that has not ended in the company's timezone", async () => {
  const context = createCallerContext(payroll.hr, toMadridInstant('2026-10-31', '23:59'));
  await expect(closeMonth(context)).rejects.toThrow('month_not_ended');
});

test.each([
  ['an expired session', () => recordSession(payroll.employee, '2026-10-20', ['09:00'])],
  [
    'a pending correction',
    () => submitRequest(buildCorrectionDraft('2026-10-20', ['09:00', '17:00'])),
  ],
  [
    'leave that starts in it',
    () => submitRequest({ startDate: '2026-10-30', endDate: '2026-11-03' }),
  ],
  [
    'leave that ends in it',
    () => submitRequest({ startDate: '2026-09-29', endDate: '2026-10-01' }),
  ],
])('refuses a month with %s, and writes nothing', async (_description, addBlocker) => {
  await addBlocker();
  await expect(closeMonth()).rejects.toThrow('month_has_blockers');
  expect(await findCompanyRecords('payrollPeriods')).toEqual([]);
});

test("refuses while the last night's session is still open", async () => {
  await recordSession(payroll.employee, '2026-10-31', ['22:00']);
  const context = createCallerContext(payroll.hr, toMadridInstant('2026-11-01', '01:00'));
  await expect(closeMonth(context)).rejects.toThrow('month_has_blockers');
});

test.each([
  [
    'a pending documentation request',
    { category: 'documentation', startDate: '2026-10-20', note: 'Certificate' },
  ],
  ['pending leave in the next month', { startDate: '2026-11-02' }],
])('closes a month despite %s', async (_description, draft) => {
  const request = await submitRequest(draft);
  await closeMonth();
  const [period] = await findCompanyRecords('payrollPeriods');
  expect([request.status, period.status]).toEqual(['pending', 'closed']);
});

test('logs one close when it is sent twice', async () => {
  await recordSession(payroll.employee, '2026-10-20', ['09:00', '17:00']);
  await closeMonth();
  await closeMonth();
  expect(await findCompanyRecords('auditLog', { action: 'month_closed' })).toMatchObject([
    { actorName: 'Elena Ruiz', after: { month: '2026-10', employeeCount: 3, workedMinutes: 480 } },
  ]);
});

test('exports a closed month with the names and timezone that it was closed with', async () => {
  const { company, center, employee, hrContext } = payroll;
  await createShift(payroll, employee, '2026-10-20', ['09:00', '17:00'], 480);
  await recordSession(employee, '2026-10-20', ['09:00', '17:00']);
  await closeMonth();
  await saveRecord('employees', { ...employee, fullName: 'Lucía Vega', employeeNo: '0900' });
  await saveRecord('centers', { ...center, name: 'North Depot' });
  await saveRecord('companies', { ...company, timezone: 'Asia/Tokyo' });

  expect(await exportCsvRecords(hrContext, 'csv_detail')).toMatchObject([
    { employee_no: '0007', name: 'Lucía Moreno', center: 'Harbour Warehouse', start: '09:00' },
  ]);
});

test('shows a change made after reopening', async () => {
  await closeMonth();
  await reopenMonth();
  await recordSession(payroll.employee, '2026-10-20', ['09:00', '17:00']);
  expect((await getTotals()).workedMinutes).toBe(480);
});

test('counts only the latest close of a month that was closed twice', async () => {
  await recordSession(payroll.employee, '2026-10-19', ['09:00', '10:00']);
  await closeMonth();
  await reopenMonth();
  await recordSession(payroll.employee, '2026-10-20', ['09:00', '17:00']);
  await closeMonth();
  expect(await getTotals()).toMatchObject({ personCount: 3, workedMinutes: 540 });
});

test('logs one reopening, with its reason, when it is sent twice', async () => {
  await closeMonth();
  await reopenMonth();
  await reopenMonth();
  expect(await findCompanyRecords('auditLog', { action: 'month_reopened' })).toMatchObject([
    { reason: 'Late sick note', after: { month: '2026-10' } },
  ]);
});

test("leaves the month closed when another company's HR reopens theirs", async () => {
  await closeMonth();
  await reopenMonth((await createPayrollCompany()).hrContext);
  expect(await findCompanyRecords('payrollPeriods')).toMatchObject([{ status: 'closed' }]);
});
