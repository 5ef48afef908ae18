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

/** Returns the edited record, with the fields that derive from its own details. */
export function applyEmployeeChanges(
  employee: Employee,
  changes: Partial<EmployeeDetails>,
  currentYear: number,
): Employee {
  const editedEmployee = { ...employee, ...changes };
  const hasNewAllowance = editedEmployee.annualLeaveDays !== employee.annualLeaveDays;
  return {
    ...editedEmployee,
    ...buildSearchFields(editedEmployee),
    pastAllowances: hasNewAllowance
      ? preserveAllowance(employee, currentYear)
      : employee.pastAllowances,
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
