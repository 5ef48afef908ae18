import { addDaysToDate, getDateYear } from '../time/calendarDates';
import { buildSearchFields } from './buildSearchFields';
import type { Employee } from './employee';
import type { EmployeeDetails } from './employeeDetails';

/** The first change in a year records the allowance that the earlier years had. */
function preserveAllowance(
  { pastAllowances, annualLeaveDays }: Employee,
  currentYear: number,
): Employee['pastAllowances'] {
  const lastYear = currentYear - 1;
  return pastAllowances.some((allowance) => allowance.lastYear >= lastYear)
    ? pastAllowances
    : [...pastAllowances, { lastYear, days: annualLeaveDays }];
}

/** The first change on a date records the default center that the earlier dates had. */
function preserveDefaultCenter(
  { pastDefaultCenters, defaultCenterId }: Employee,
  today: string,
): Employee['pastDefaultCenters'] {
  const lastDate = addDaysToDate(today, -1);
  return pastDefaultCenters.some((center) => center.lastDate >= lastDate)
    ? pastDefaultCenters
    : [...pastDefaultCenters, { lastDate, centerId: defaultCenterId }];
}

/** Returns the edited record, with the fields that derive from its own details. */
export function applyEmployeeChanges(
  employee: Employee,
  changes: Partial<EmployeeDetails>,
  today: string,
): Employee {
  const editedEmployee = { ...employee, ...changes };
  const hasNewAllowance = editedEmployee.annualLeaveDays !== employee.annualLeaveDays;
  const hasNewCenter = editedEmployee.defaultCenterId !== employee.defaultCenterId;
  return {
    ...editedEmployee,
    ...buildSearchFields(editedEmployee),
    pastAllowances: hasNewAllowance
      ? preserveAllowance(employee, getDateYear(today))
      : employee.pastAllowances,
    pastDefaultCenters: hasNewCenter
      ? preserveDefaultCenter(employee, today)
      : employee.pastDefaultCenters,
  };
}

/** Leave is counted on the working weekdays, less the holidays of the default center. */
export function changesLeaveCount(
  previous: Pick<Employee, 'workWeekdays' | 'defaultCenterId'>,
  current: Pick<Employee, 'workWeekdays' | 'defaultCenterId'>,
): boolean {
  return (
    previous.defaultCenterId !== current.defaultCenterId ||
    previous.workWeekdays.join() !== current.workWeekdays.join()
  );
}
