import type { Employee } from '@larkshift/domain/employees/employee';
import type { DateRange } from '@larkshift/domain/time/calendarDates';

import { buildScopeFilters } from './buildScopeFilters';
import type { RecordFilter, RecordQuery } from './recordQuery';

type EmployeeScope = Pick<Employee, 'id' | 'companyId'>;

function buildDateFilters({ startDate, endDate }: DateRange): RecordFilter<'shifts'>[] {
  return [
    ['date', '>=', startDate],
    ['date', '<=', endDate],
  ];
}

export function buildShiftsQuery(employee: EmployeeScope, range: DateRange): RecordQuery<'shifts'> {
  return {
    collectionName: 'shifts',
    filters: [...buildScopeFilters(employee), ...buildDateFilters(range)],
    order: ['date', 'asc'],
  };
}

/** The caller bounds this query with a limit. */
export function buildShiftsFromDateQuery(
  employee: EmployeeScope,
  startDate: string,
): RecordQuery<'shifts'> {
  return {
    collectionName: 'shifts',
    filters: [...buildScopeFilters(employee), ['date', '>=', startDate]],
    order: ['date', 'asc'],
  };
}

/** Without `employeeIds` it selects the whole company, which only HR can read. */
export function buildTeamShiftsQuery(
  companyId: string,
  range: DateRange,
  employeeIds?: string[],
): RecordQuery<'shifts'> {
  return {
    collectionName: 'shifts',
    filters: [['companyId', '==', companyId], ...buildDateFilters(range)],
    employeeIds,
    order: ['date', 'asc'],
  };
}

/** A null `centerId` selects every center. */
export function buildShiftsOnDateQuery(
  companyId: string,
  date: string,
  centerId: string | null,
): RecordQuery<'shifts'> {
  const filters: RecordFilter<'shifts'>[] = [
    ['companyId', '==', companyId],
    ['date', '==', date],
  ];
  if (centerId) filters.push(['centerId', '==', centerId]);
  return { collectionName: 'shifts', filters };
}
