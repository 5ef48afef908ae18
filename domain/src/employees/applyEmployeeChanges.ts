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

/** The first change on a date records the value that the earlier dates had. */
function appendPastValue<Entry extends { lastDate: string }>(
  history: Entry[],
  entry: Entry,
): Entry[] {
  return history.some(({ lastDate }) => lastDate >= entry.lastDate) ? history : [...history, entry];
}

/** Returns the edited record, with the fields that derive from its own details. */
export function applyEmployeeChanges(
  employee: Employee,
  changes: Partial<EmployeeDetails>,
  today: string,
): Employee {
  const { defaultCenterId: centerId, workWeekdays: weekdays } = employee;
  const edited = { ...employee, ...changes };
  const lastDate = addDaysToDate(today, -1);
  if (edited.annualLeaveDays !== employee.annualLeaveDays) {
    edited.pastAllowances = preserveAllowance(employee, getDateYear(today));
  }
  if (edited.defaultCenterId !== centerId) {
    edited.pastDefaultCenters = appendPastValue(edited.pastDefaultCenters, { lastDate, centerId });
  }
  if (edited.workWeekdays.join() !== weekdays.join()) {
    edited.pastWorkWeekdays = appendPastValue(edited.pastWorkWeekdays, { lastDate, weekdays });
  }
  return { ...edited, ...buildSearchFields(edited) };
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
