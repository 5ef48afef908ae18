import type { Employee } from '@larkshift/domain/employees/employee';
import type { DateRange } from '@larkshift/domain/time/calendarDates';

import { buildScopeFilters } from './buildScopeFilters';
import type { RecordQuery } from './recordQuery';

type EmployeeScope = Pick<Employee, 'id' | 'companyId'>;

export function buildWorkDaysQuery(
  employee: EmployeeScope,
  { startDate, endDate }: DateRange,
): RecordQuery<'workDays'> {
  return {
    collectionName: 'workDays',
    filters: [...buildScopeFilters(employee), ['date', '>=', startDate], ['date', '<=', endDate]],
  };
}

/** Includes superseded events. */
export function buildDayEventsQuery<Name extends 'clockEvents' | 'rejectedClockEvents'>(
  collectionName: Name,
  employee: EmployeeScope,
  date: string,
): RecordQuery<Name> {
  return { collectionName, filters: [...buildScopeFilters(employee), ['workDate', '==', date]] };
}

/** Includes every status. */
export function buildCorrectionsQuery(
  employee: EmployeeScope,
  { startDate, endDate }: DateRange,
): RecordQuery<'requests'> {
  return {
    collectionName: 'requests',
    filters: [
      ...buildScopeFilters(employee),
      ['category', '==', 'correction'],
      ['startDate', '>=', startDate],
      ['startDate', '<=', endDate],
    ],
  };
}
