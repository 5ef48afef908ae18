import type { Employee } from '../employees/employee';
import type { Holiday } from '../holidays/holiday';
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
