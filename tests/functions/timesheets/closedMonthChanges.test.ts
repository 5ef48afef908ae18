import { createRandomId, createTestHoliday } from '../../../dev/fixtures/records';
import {
  buildTestDraft,
  createApprovedTestRequest,
  submitTestRequest,
} from '../../../dev/fixtures/requests';
import { handleAddHolidays } from '../../../functions/src/holidays/handleAddHolidays';
import { handleRemoveHoliday } from '../../../functions/src/holidays/handleRemoveHoliday';
import { handleRevokeLeave } from '../../../functions/src/requests/handleRevokeLeave';
import { handleShortenLeave } from '../../../functions/src/requests/handleShortenLeave';
import { handleFileRequest } from '../../../functions/src/requests/handleFileRequest';
import { handleDeleteShifts } from '../../../functions/src/shifts/handleDeleteShifts';
import { handleEditShifts } from '../../../functions/src/shifts/handleEditShifts';
import { handleSaveShiftPlan } from '../../../functions/src/shifts/handleSaveShiftPlan';
import { calculateTimesheets } from '../../../functions/src/timesheets/calculateTimesheets';
import { handleCloseMonth } from '../../../functions/src/timesheets/handleCloseMonth';
import {
  buildCorrectionDraft,
  createPayrollCompany,
  createShift,
  MONTH,
  MONTH_END_RUN_AT,
  recordSession,
  toMadridInstant,
} from '../../support/payrollMonth';
import { sendClockEvents } from '../../support/recordClockDay';
import { buildDetails, buildPlan } from '../../support/shiftPlanning';

let payroll;
let records;
let closedTimesheets;

beforeAll(async () => {
  payroll = await createPayrollCompany();
  const { company, employee, hr, hrContext } = payroll;
  await recordSession(employee, '2026-10-05', ['09:00', '17:00']);
  const leaveDraft = { startDate: '2026-10-19', endDate: '2026-10-21' };
  records = {
    shift: await createShift(payroll, employee, '2026-10-05', ['09:00', '17:00'], 480),
    nextMonthShift: await createShift(payroll, employee, '2026-11-10', ['09:00', '17:00'], 480),
    holiday: await createTestHoliday(company, { date: '2026-10-12' }),
    leave: await createApprovedTestRequest(employee, hr, leaveDraft, MONTH_END_RUN_AT),
  };
  await handleCloseMonth(hrContext, { month: MONTH });
  closedTimesheets = await calculateTimesheets(hrContext, MONTH);
});

/** A clock event and an employee's request report their refusal in the result, not by throwing. */
async function getViolationCode(attemptChange) {
  const outcome = await attemptChange().catch((error) => error);
  return outcome?.violation?.code;
}

async function sendLateClockIn() {
  const event = { type: 'in', at: toMadridInstant('2026-10-31', '22:00') };
  const receivedAt = toMadridInstant('2026-11-01', '07:00');
  return (await sendClockEvents(payroll.employee, [event], receivedAt))[0].event;
}

const submitRequest = (draft) => submitTestRequest(payroll.employee, draft, MONTH_END_RUN_AT);

function fileRequest(draft) {
  const input = { requestId: createRandomId(), employeeId: payroll.employee.id };
  return handleFileRequest(payroll.hrContext, { ...input, draft: buildTestDraft(draft) });
}

function selectShift(shift) {
  return { changeId: createRandomId(), shiftId: shift.id, scope: 'one' } as const;
}

function editShift(shift, date) {
  const details = buildDetails(payroll.center, { theoreticalMinutes: 300 });
  return handleEditShifts(payroll.hrContext, { ...selectShift(shift), date, details });
}

const correction = buildCorrectionDraft('2026-10-05', ['08:00', '19:00']);

const CHANGES = {
  'a late offline clock-in': sendLateClockIn,
  'a correction request': () => submitRequest(correction),
  'a correction filed by HR': () => fileRequest(correction),
  'a leave request': () => submitRequest({ startDate: '2026-10-27' }),
  'leave that only starts in it': () =>
    submitRequest({ startDate: '2026-10-30', endDate: '2026-11-03' }),
  'sick leave filed by HR': () => fileRequest({ category: 'sick', startDate: '2026-10-20' }),
  'shortening leave': () =>
    handleShortenLeave(payroll.hrContext, {
      requestId: records.leave.id,
      startDate: '2026-10-19',
      endDate: '2026-10-19',
      reason: 'Came back early',
    }),
  'revoking leave': () =>
    handleRevokeLeave(payroll.hrContext, { requestId: records.leave.id, reason: 'Not taken' }),
  'a new shift': () =>
    handleSaveShiftPlan(payroll.hrContext, buildPlan(payroll, { startDate: '2026-10-06' })),
  'editing a shift': () => editShift(records.shift, '2026-10-05'),
  'moving a shift out': () => editShift(records.shift, '2026-11-11'),
  'moving a shift in': () => editShift(records.nextMonthShift, '2026-10-07'),
  'deleting a shift': () => handleDeleteShifts(payroll.hrContext, selectShift(records.shift)),
  'a new holiday': () =>
    handleAddHolidays(payroll.hrContext, {
      centerId: null,
      holidays: [{ date: '2026-10-05', name: 'Harbour Day' }],
      removeShifts: true,
    }),
  'removing a holiday': () =>
    handleRemoveHoliday(payroll.hrContext, { holidayId: records.holiday.id }),
};

test.each(Object.entries(CHANGES))('a closed month refuses %s', async (_name, attemptChange) => {
  expect(await getViolationCode(attemptChange)).toBe('month_closed');

  const timesheets = await calculateTimesheets(payroll.hrContext, MONTH);
  expect(timesheets.map(({ summary }) => summary.totals)).toEqual(
    closedTimesheets.map(({ summary }) => summary.totals),
  );
});
