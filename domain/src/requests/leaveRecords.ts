import type { Employee } from '../employees/employee';
import { filterHolidaysByCenter, type Holiday } from '../holidays/holiday';
import type { WorkCalendar } from './countLeaveDays';
import type { EmployeeRequest } from './employeeRequest';
import type { LeaveBalance } from './leaveBalance';

/** What the leave rules read for one employee, loaded for the whole years that a change touches. */
export interface LeaveRecords {
  employee: Employee;
  /** Only requests for which isActiveLeave is true. */
  requests: EmployeeRequest[];
  balances: LeaveBalance[];
  /** May include the holidays of other centers. */
  holidays: Holiday[];
}

export function getWorkCalendar({
  employee,
  holidays,
}: Pick<LeaveRecords, 'employee' | 'holidays'>): WorkCalendar {
  return {
    workWeekdays: employee.workWeekdays,
    holidayDates: filterHolidaysByCenter(holidays, employee.defaultCenterId).map(
      ({ date }) => date,
    ),
  };
}
