import { isDateInRange } from '../time/calendarDates';
import type { EmployeeRequest } from './employeeRequest';

/** Returns the part of `date` that approved sick leave covers: 0, 0.5 or 1. */
export function getSickFraction(requests: EmployeeRequest[], date: string): number {
  const sickDays = requests
    .filter(({ category, status }) => category === 'sick' && status === 'approved')
    .filter((sickLeave) => isDateInRange(date, sickLeave))
    .reduce((sum, { halfDay }) => sum + (halfDay ? 0.5 : 1), 0);
  return Math.min(1, sickDays);
}
