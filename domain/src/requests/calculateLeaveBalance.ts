import type { Employee } from '../employees/employee';
import { getDateYear } from '../time/calendarDates';
import { type LeaveCount, sumLeaveDays } from './countLeaveDays';
import { type EmployeeRequest, isActiveLeave } from './employeeRequest';
import type { LeaveBalance } from './leaveBalance';

export interface LeaveBalanceSummary {
  year: number;
  allowanceDays: number;
  /** The allowance plus the adjustments. */
  totalDays: number;
  takenDays: number;
  pendingDays: number;
  /** Negative when a recount or a lower allowance leaves less than is already booked. */
  availableDays: number;
}

interface BalanceSources {
  employee: Pick<Employee, 'annualLeaveDays' | 'pastAllowances'>;
  /** The employee's stored balances, of any years. */
  balances: LeaveBalance[];
  year: number;
}

export function calculateLeaveBalance({
  employee,
  balances,
  year,
}: BalanceSources): LeaveBalanceSummary {
  const allowanceDays =
    employee.pastAllowances.find(({ lastYear }) => year <= lastYear)?.days ??
    employee.annualLeaveDays;
  const balance = balances.find((candidate) => candidate.year === year);
  const { takenDays = 0, pendingDays = 0, adjustments = [] } = balance ?? {};
  const totalDays = adjustments.reduce((sum, { days }) => sum + days, allowanceDays);
  const availableDays = totalDays - takenDays - pendingDays;
  return { year, allowanceDays, totalDays, takenDays, pendingDays, availableDays };
}

export function sumLeaveDaysInYear(leave: LeaveCount, year: number): number {
  const dates = leave.countedDates.filter((date) => getDateYear(date) === year);
  return sumLeaveDays(leave, dates);
}

export function sumVacationDays(
  requests: EmployeeRequest[],
  year: number,
): Pick<LeaveBalance, 'takenDays' | 'pendingDays'> {
  const vacations = requests.filter(
    (request) => request.category === 'vacation' && isActiveLeave(request),
  );
  const sumByStatus = (status: EmployeeRequest['status']): number =>
    vacations
      .filter((vacation) => vacation.status === status)
      .reduce((sum, vacation) => sum + sumLeaveDaysInYear(vacation, year), 0);
  return { takenDays: sumByStatus('approved'), pendingDays: sumByStatus('pending') };
}
