import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { toInstant } from '@larkshift/domain/time/wallClock';

import { createCallerContext } from '../../dev/fixtures/context';
import {
  createTestActivity,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestHoliday,
  createTestShift,
  saveRecord,
} from '../../dev/fixtures/records';
import { createApprovedTestRequest } from '../../dev/fixtures/requests';
import { recordClockDay } from './recordClockDay';

/** In Europe/Madrid, the clocks go back on 2026-10-25. */
export const MONTH = '2026-10';
export const NIGHT_WORKER_NAME = '<b>Ana</b> "Nit" O\'Neil, Jr';
export const LEAVER_NAME = '=SUM(A1:A9)';

export function toMadridInstant(date, time) {
  return toInstant({ date, time }, 'Europe/Madrid');
}

export const MONTH_END_RUN_AT = toMadridInstant('2026-11-03', '10:00');

/** A time before that of the first event is on the next date. */
function toSessionInstants(date, times) {
  return times.map((time) =>
    toMadridInstant(time < times[0] ? addDaysToDate(date, 1) : date, time),
  );
}

/** `times` is [in], [in, out] or [in, break start, break end, out]. */
export function recordSession(employee, date, times, fields = {}) {
  const types = times.length === 4 ? ['in', 'break_start', 'break_end', 'out'] : ['in', 'out'];
  const instants = toSessionInstants(date, times);
  return recordClockDay(
    employee,
    instants.map((at, index) => ({ type: types[index], at, ...(index === 0 && fields) })),
  );
}

export function buildCorrectionDraft(date, times) {
  const [start, end] = toSessionInstants(date, times);
  const correction = { start, end, breaks: [] };
  return {
    category: 'correction',
    startDate: date,
    note: 'Forgot to clock out',
    correction,
  } as const;
}

export async function createPayrollCompany() {
  const company = await createTestCompany();
  const [center, hr, manager] = await Promise.all([
    createTestCenter(company),
    createTestEmployee(company, { role: 'hr', fullName: 'Elena Ruiz', employeeNo: '0001' }),
    createTestEmployee(company, { role: 'manager', fullName: 'Marco Bianchi', employeeNo: '0002' }),
  ]);
  const employee = await createTestEmployee(company, { employeeNo: '0007', manager });
  const hrContext = createCallerContext(hr, MONTH_END_RUN_AT);
  return { company, center, hr, manager, employee, hrContext };
}

export function createShift({ company, center }, employee, date, times, theoreticalMinutes) {
  const [start, end] = toSessionInstants(date, times);
  const fields = { employeeId: employee.id, centerId: center.id, start, end, theoreticalMinutes };
  return createTestShift(company, fields);
}

/** 450, 465, 500 and 480 minutes against shifts of 480. The last day is a holiday. */
async function recordDayWorker(payroll, activityId) {
  const { company, employee } = payroll;
  const clockOutTimes = { '05': '17:00', '06': '17:15', '07': '17:50', '08': '17:30' };
  for (const [day, clockOutTime] of Object.entries(clockOutTimes)) {
    const date = `${MONTH}-${day}`;
    await createShift(payroll, employee, date, ['09:00', '17:30'], 480);
    await recordSession(employee, date, ['09:00', '13:00', '13:30', clockOutTime], { activityId });
  }
  await createTestHoliday(company, { date: '2026-10-08', name: 'Harbour Day' });
}

/** 450, 540 (clock change), 480 (corrected), 240 (half a day off) and 480 (into November). */
async function recordNightWorker(payroll, nightWorker, activityId) {
  const { hr } = payroll;
  const night = ['22:00', '06:00'];
  const recordNight = (date, times) => recordSession(nightWorker, date, times, { activityId });
  for (const day of ['23', '24', '27', '28', '31']) {
    await createShift(payroll, nightWorker, `${MONTH}-${day}`, night, 450);
  }
  const decidedAt = toMadridInstant('2026-10-28', '15:00');
  await recordNight('2026-10-23', ['22:00', '02:00', '02:30', '06:00']);
  await recordNight('2026-10-24', night);
  await recordNight('2026-10-27', ['22:00']);
  const correction = buildCorrectionDraft('2026-10-27', night);
  await createApprovedTestRequest(nightWorker, hr, correction, decidedAt);
  const halfDay = { startDate: '2026-10-28', halfDay: true };
  await createApprovedTestRequest(nightWorker, hr, halfDay, decidedAt);
  await recordNight('2026-10-28', ['22:00', '02:00']);
  await recordNight('2026-10-31', night);
}

/** A month with night shifts, a clock change, a correction, a half day, a holiday and a leaver. */
export async function createPayrollMonth() {
  const payroll = await createPayrollCompany();
  const { company } = payroll;
  const [activity, nightWorker, leaver] = await Promise.all([
    createTestActivity(company, { name: 'Picking', requiresLocation: false }),
    createTestEmployee(company, { fullName: NIGHT_WORKER_NAME, employeeNo: '0042' }),
    createTestEmployee(company, { fullName: LEAVER_NAME, employeeNo: '0100' }),
  ]);
  await recordDayWorker(payroll, activity.id);
  await recordNightWorker(payroll, nightWorker, activity.id);
  await recordSession(leaver, '2026-10-01', ['08:00', '12:00'], { activityId: activity.id });
  const deactivatedAt = toMadridInstant('2026-10-15', '12:00');
  await saveRecord('employees', { ...leaver, active: false, deactivatedAt });
  return { ...payroll, nightWorker, leaver };
}
