import type { Employee } from '../employees/employee';
import type { Holiday } from './holiday';

type CenterHistory = Pick<Employee, 'defaultCenterId' | 'pastDefaultCenters'>;

function getDefaultCenterId(employee: CenterHistory, date: string): string | null {
  const pastCenter = employee.pastDefaultCenters.find(({ lastDate }) => date <= lastDate);
  return pastCenter ? pastCenter.centerId : employee.defaultCenterId;
}

/** Returns the holidays of the whole company and of the employee's default center on each date. */
export function filterHolidaysByEmployee(holidays: Holiday[], employee: CenterHistory): Holiday[] {
  return holidays.filter(
    ({ centerId, date }) => centerId === null || centerId === getDefaultCenterId(employee, date),
  );
}
