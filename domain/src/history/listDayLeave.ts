import { getLeaveDayFraction, type LeaveCount } from '../requests/countLeaveDays';
import type { EmployeeRequest, LeaveCategory } from '../requests/employeeRequest';
import type { DaySummary } from './monthSummary';

export type CountedLeave = LeaveCount & Pick<EmployeeRequest, 'category' | 'status'>;

/** Sick leave can overlap other leave, and then takes the day. */
const CATEGORY_PRECEDENCE: LeaveCategory[] = ['sick', 'vacation', 'absence', 'training'];

/** Returns the approved leave that counts on `date`. Its days add up to at most 1. */
export function listDayLeave(date: string, requests: CountedLeave[]): DaySummary['leave'] {
  const dayRequests = requests.filter(
    ({ status, countedDates }) => status === 'approved' && countedDates.includes(date),
  );
  const leave: DaySummary['leave'] = [];
  let remainingDays = 1;
  for (const category of CATEGORY_PRECEDENCE) {
    const requestedDays = dayRequests
      .filter((request) => request.category === category)
      .reduce((total, request) => total + getLeaveDayFraction(request, date), 0);
    const days = Math.min(requestedDays, remainingDays);
    if (days > 0) leave.push({ category, days });
    remainingDays -= days;
  }
  return leave;
}
