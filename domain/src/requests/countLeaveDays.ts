import { type DateRange, getWeekday, listDates } from '../time/calendarDates';
import type { EmployeeRequest } from './employeeRequest';

export interface WorkCalendar {
  /** 1 is Monday and 7 is Sunday. */
  workWeekdays: readonly number[];
  holidayDates: readonly string[];
}

export type LeaveCount = Pick<EmployeeRequest, 'halfDay' | 'countedDates' | 'halfCountedDates'>;

export function isWorkingDate(date: string, { workWeekdays, holidayDates }: WorkCalendar): boolean {
  return workWeekdays.includes(getWeekday(date)) && !holidayDates.includes(date);
}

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
