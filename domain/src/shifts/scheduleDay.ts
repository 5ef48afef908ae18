import { calculateScheduledMinutes } from '../history/calculateScheduledMinutes';
import { filterHolidaysByCenter, type Holiday } from '../holidays/holiday';
import type { EmployeeRequest } from '../requests/employeeRequest';
import { findLeaveOnDate } from './findLeaveOnDate';
import type { Shift } from './shift';

/** One employee's shifts in start order, their requests, and the holidays of all centers. */
export interface ScheduleRecords {
  shifts: Shift[];
  requests: EmployeeRequest[];
  holidays: Holiday[];
  defaultCenterId: string | null;
}

export interface ScheduleDay {
  date: string;
  shifts: Shift[];
  leave: EmployeeRequest | null;
  holiday: Holiday | null;
  /** The shifts' theoretical time less approved leave. */
  scheduledMinutes: number;
}

/** A day off inside a period of leave shows no leave, unless it has a shift. */
export function buildScheduleDay(date: string, records: ScheduleRecords): ScheduleDay {
  const shifts = records.shifts.filter((shift) => shift.date === date);
  const leave = findLeaveOnDate(records.requests, date);
  const holidays = filterHolidaysByCenter(records.holidays, records.defaultCenterId);
  return {
    date,
    shifts,
    leave: shifts.length > 0 || leave?.countedDates.includes(date) ? leave : null,
    holiday: holidays.find((holiday) => holiday.date === date) ?? null,
    scheduledMinutes: calculateScheduledMinutes({ date, shifts, requests: records.requests }),
  };
}

export function sumScheduledMinutes(days: ScheduleDay[]): number {
  return days.reduce((total, day) => total + day.scheduledMinutes, 0);
}

export function hasScheduleEntry({ shifts, leave, holiday }: ScheduleDay): boolean {
  return shifts.length > 0 || leave !== null || holiday !== null;
}

/** The days with a shift, leave or a holiday, from the shift in progress or today to the last shift. */
export function listUpcomingDays(
  records: ScheduleRecords,
  { now, today }: { now: number; today: string },
): ScheduleDay[] {
  const shifts = records.shifts.filter((shift) => shift.date >= today || shift.end > now);
  const lastDate = shifts.at(-1)?.date;
  if (!lastDate) return [];

  const otherDates = [
    ...records.holidays.map(({ date }) => date),
    ...records.requests.flatMap(({ countedDates }) => countedDates),
  ].filter((date) => today <= date && date <= lastDate);
  return [...new Set([...shifts.map(({ date }) => date), ...otherDates])]
    .sort()
    .map((date) => buildScheduleDay(date, { ...records, shifts }))
    .filter(hasScheduleEntry);
}
