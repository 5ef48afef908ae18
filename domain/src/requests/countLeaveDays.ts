import { type DateRange, listDates } from '../time/calendarDates';
import type { EmployeeRequest } from './employeeRequest';
import { isWorkingDate, type WorkCalendar } from './workCalendar';

export type LeaveCount = Pick<EmployeeRequest, 'halfDay' | 'countedDates' | 'halfCountedDates'>;

export function countLeaveDays(leave: DateRange & WorkCalendar & { halfDay: boolean }): number {
  const dateCount = listDates(leave).filter((date) => isWorkingDate(date, leave)).length;
  return leave.halfDay ? dateCount / 2 : dateCount;
}

/** Returns the part of `date` that the leave counts: 0, 0.5 or 1. */
export function getLeaveDayFraction(leave: LeaveCount, date: string): number {
  if (!leave.countedDates.includes(date)) return 0;
  return leave.halfDay || leave.halfCountedDates.includes(date) ? 0.5 : 1;
}

export function sumLeaveDays(leave: LeaveCount, dates = leave.countedDates): number {
  return dates.reduce((sum, date) => sum + getLeaveDayFraction(leave, date), 0);
}
