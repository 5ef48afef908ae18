import { isDateInRange } from '../time/calendarDates';
import { isWorkingDate, type LeaveCount, sumLeaveDays } from './countLeaveDays';
import type { EmployeeRequest, RequestDraft } from './employeeRequest';
import { getWorkCalendar, type LeaveRecords } from './leaveRecords';

export type LeaveDraft = Pick<RequestDraft, 'category' | 'startDate' | 'endDate' | 'halfDay'>;

function getSickFraction(requests: EmployeeRequest[], date: string): number {
  const sickDays = requests
    .filter(({ category, status }) => category === 'sick' && status === 'approved')
    .filter((sickLeave) => isDateInRange(date, sickLeave))
    .reduce((sum, { halfDay }) => sum + (halfDay ? 0.5 : 1), 0);
  return Math.min(1, sickDays);
}

/**
 * Counts `dates` again from the working calendar and the approved sick leave. Other dates keep
 * their count, so that a change of weekdays or center does not rewrite the past.
 */
export function recountLeave<Leave extends LeaveDraft & LeaveCount>(
  records: LeaveRecords,
  leave: Leave,
  dates: string[],
): Leave & { days: number } {
  const calendar = getWorkCalendar(records);
  const isKept = (date: string): boolean => !dates.includes(date);
  const countedDates = leave.countedDates.filter(isKept);
  const halfCountedDates = leave.halfCountedDates.filter(isKept);

  for (const date of dates) {
    if (!isDateInRange(date, leave) || !isWorkingDate(date, calendar)) continue;
    const sickFraction =
      leave.category === 'vacation' ? getSickFraction(records.requests, date) : 0;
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
