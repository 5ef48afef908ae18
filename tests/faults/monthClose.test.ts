import { createRandomId } from '../../dev/fixtures/records';
import { buildTestDraft, submitTestRequest } from '../../dev/fixtures/requests';
import { handleDecideRequest } from '../../functions/src/requests/handleDecideRequest';
import { handleFileRequest } from '../../functions/src/requests/handleFileRequest';
import { calculateTimesheets } from '../../functions/src/timesheets/calculateTimesheets';
import { handleCloseMonth } from '../../functions/src/timesheets/handleCloseMonth';
import { handleGetTimesheetTotals } from '../../functions/src/timesheets/handleGetTimesheetTotals';
import { handleReopenMonth } from '../../functions/src/timesheets/handleReopenMonth';
import {
  beginMonthClose,
  completeMonthClose,
  storeTimesheets,
} from '../../functions/src/timesheets/monthCloseSteps';
import {
  buildCorrectionDraft,
  createPayrollCompany,
  MONTH,
  MONTH_END_RUN_AT,
  recordSession,
  toMadridInstant,
} from '../support/payrollMonth';
import { sendClockEvents } from '../support/recordClockDay';
import { findRecords } from '../support/serverRecords';

const CORRECTION = buildCorrectionDraft('2026-10-05', ['09:00', '18:00']);

let payroll;

beforeEach(async () => {
  payroll = await createPayrollCompany();
  await recordSession(payroll.employee, '2026-10-05', ['09:00', '17:00']);
});

const closeMonth = () => handleCloseMonth(payroll.hrContext, { month: MONTH });
const getTotals = () => handleGetTimesheetTotals(payroll.hrContext, { month: MONTH });

function fileCorrection() {
  const input = { requestId: createRandomId(), employeeId: payroll.employee.id };
  return handleFileRequest(payroll.hrContext, { ...input, draft: buildTestDraft(CORRECTION) });
}

function getOutcome(operation) {
  return operation.then(
    () => 'done',
    (error) => error.violation?.code ?? error,
  );
}

async function getPeriodStatus() {
  const [period] = await findRecords('payrollPeriods', { companyId: payroll.company.id });
  return period?.status ?? 'open';
}

test('a close that races an approval is refused, or includes the approved time', async () => {
  const request = await submitTestRequest(payroll.employee, CORRECTION, MONTH_END_RUN_AT);
  const decision = { requestId: request.id, decision: 'approved', comment: '' } as const;
  const outcomes = await Promise.all(
    [closeMonth(), handleDecideRequest(payroll.hrContext, decision)].map(getOutcome),
  );
  expect([
    ['done', 'done', 'closed', 540],
    ['month_has_blockers', 'done', 'open', 540],
  ]).toContainEqual([...outcomes, await getPeriodStatus(), (await getTotals()).workedMinutes]);
});

test('a correction that HR files during a close is refused, or is in the stored totals', async () => {
  const outcomes = await Promise.all([closeMonth(), fileCorrection()].map(getOutcome));
  expect([
    ['done', 'done', 540],
    ['done', 'month_closed', 480],
  ]).toContainEqual([...outcomes, (await getTotals()).workedMinutes]);
});

test('an offline session that races a close is kept as rejected, or is in the totals', async () => {
  const events = [
    { type: 'in', at: toMadridInstant('2026-10-31', '21:00') },
    { type: 'out', at: toMadridInstant('2026-10-31', '23:00') },
  ];
  const [results] = await Promise.all([
    sendClockEvents(payroll.employee, events, toMadridInstant('2026-11-01', '07:00')),
    closeMonth(),
  ]);
  expect([
    ['stored', 'stored', 600],
    ['rejected', 'rejected', 480],
  ]).toContainEqual([...results.map(({ status }) => status), (await getTotals()).workedMinutes]);
});

test('a close that crashed after its first step still refuses changes', async () => {
  await beginMonthClose(payroll.hrContext, MONTH);
  await expect(fileCorrection()).rejects.toThrow('month_closed');
});

test('closing again after a crash counts each person once', async () => {
  await storeTimesheets(payroll.hrContext, await beginMonthClose(payroll.hrContext, MONTH));
  await closeMonth();
  expect(await getPeriodStatus()).toBe('closed');
  expect(await getTotals()).toMatchObject({ personCount: 3, workedMinutes: 480 });
});

test('a slow close cannot publish its totals after a reopening and a change', async () => {
  const { hrContext } = payroll;
  const attempt = await beginMonthClose(hrContext, MONTH);
  const staleTimesheets = await storeTimesheets(hrContext, attempt);
  await handleReopenMonth(hrContext, { month: MONTH, reason: 'Missing hour' });
  await fileCorrection();

  await expect(completeMonthClose(hrContext, attempt, staleTimesheets)).rejects.toThrow(
    'month_close_superseded',
  );
  expect((await getTotals()).workedMinutes).toBe(540);
});

test('an overtaken close leaves the completed close and its log entry alone', async () => {
  const { hrContext, company } = payroll;
  const attempt = await beginMonthClose(hrContext, MONTH);
  await closeMonth();
  await completeMonthClose(hrContext, attempt, await calculateTimesheets(hrContext, MONTH));

  const entries = await findRecords('auditLog', { companyId: company.id, action: 'month_closed' });
  expect([entries.length, (await getTotals()).personCount]).toEqual([1, 3]);
});
