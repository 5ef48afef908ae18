import { isDateInRange } from '../time/calendarDates';
import { type LeaveCount, sumLeaveDays } from './countLeaveDays';
import type { EmployeeRequest, RequestDraft } from './employeeRequest';
import { getSickFraction } from './getSickFraction';
import { isWorkingDate, type WorkCalendar } from './workCalendar';

export type LeaveDraft = Pick<RequestDraft, 'category' | 'startDate' | 'endDate' | 'halfDay'>;

interface Recount {
  /** Other dates keep their count. */
  dates: string[];
  calendar: WorkCalendar;
  /** The approved sick leave among them gives back vacation days. */
  requests: EmployeeRequest[];
}

export function recountLeave<Leave extends LeaveDraft & LeaveCount>(
  leave: Leave,
  { dates, calendar, requests }: Recount,
): Leave & { days: number } {
  const isKept = (date: string): boolean => !dates.includes(date);
  const countedDates = leave.countedDates.filter(isKept);
  const halfCountedDates = leave.halfCountedDates.filter(isKept);

  for (const date of dates) {
    if (!isDateInRange(date, leave) || !isWorkingDate(date, calendar)) continue;
    const sickFraction = leave.category === 'vacation' ? getSickFraction(requests, date) : 0;
    if (sickFraction < 1) countedDates.push(date);
    if (sickFraction === 0.5) halfCountedDates.push(date);
  }

  const recountedLeave = {
    ...leave,
    countedDates: countedDates.sort(),
    halfCountedDates: halfCountedDates.sort(),
  };
  return { ...recountedLeave, days: sumLeaveDays(recountedLeave) };
}
