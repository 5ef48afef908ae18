import { buildWorkDay } from '../../clock/buildWorkDay';
import { HOUR_MS } from '../../time/durations';
import { buildMonthContext } from '../buildMonthContext';
import { summarizeMonth } from '../summarizeMonth';

const TIMEZONE = 'Europe/Madrid';
const LATER = Date.parse('2028-01-01T00:00Z');

/** `times` are ISO instants that alternate between clock-in and clock-out. */
export function buildTestWorkDay(date, times, eventFields = {}) {
  const events = times.map((time, index) => ({
    type: index % 2 === 0 ? 'in' : 'out',
    at: Date.parse(time),
    expiresAt: Date.parse(time) + 16 * HOUR_MS,
    shiftId: null,
    source: 'device',
    flags: [],
    supersededBy: null,
    ...eventFields,
  }));
  return buildWorkDay({ companyId: 'company', employeeId: 'employee', date, events });
}

export function buildTestShift(date, theoreticalMinutes = 480) {
  return { date, theoreticalMinutes, end: Date.parse(`${date}T17:00+01:00`) };
}

export function buildTestLeave(category, date, overrides = {}) {
  const count = { halfDay: false, countedDates: [date], halfCountedDates: [] };
  return { category, status: 'approved', verified: true, startDate: date, ...count, ...overrides };
}

export function summarizeTestMonth(month, { now = LATER, ...records }) {
  const noRecords = { workDays: [], shifts: [], requests: [], holidays: [] };
  const context = buildMonthContext({ month, timezone: TIMEZONE, now });
  return summarizeMonth(context, { ...noRecords, ...records });
}
