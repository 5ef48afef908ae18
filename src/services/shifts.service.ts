import type { Company } from '@larkshift/domain/company/company';
import { addDaysToDate, type DateRange } from '@larkshift/domain/time/calendarDates';
import { toInstant } from '@larkshift/domain/time/wallClock';

import { buildScopeFilters, type EmployeeScope } from './buildScopeFilters';
import type { RecordFilter, RecordQuery } from './recordQuery';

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

export function buildTeamShiftsQuery(
  companyId: string,
  range: DateRange,
  employeeIds: string[],
): RecordQuery<'shifts'> {
  return {
    collectionName: 'shifts',
    filters: [['companyId', '==', companyId], ...buildDateFilters(range)],
    employeeIds,
    order: ['date', 'asc'],
  };
}

/** Selects the shifts of `date`, and the previous date's night shifts that run into it. */
export function buildRunningShiftsQuery(
  { id: companyId, timezone }: Pick<Company, 'id' | 'timezone'>,
  date: string,
  employeeIds: string[],
): RecordQuery<'shifts'> {
  const range = { startDate: addDaysToDate(date, -1), endDate: date };
  const query = buildTeamShiftsQuery(companyId, range, employeeIds);
  const midnight = new Date(toInstant({ date, time: '00:00' }, timezone));
  return { ...query, filters: [...query.filters, ['end', '>', midnight]] };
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
