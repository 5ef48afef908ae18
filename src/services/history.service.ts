import type { DateRange } from '@larkshift/domain/time/calendarDates';

import { buildScopeFilters, type EmployeeScope } from './buildScopeFilters';
import type { RecordQuery } from './recordQuery';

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
