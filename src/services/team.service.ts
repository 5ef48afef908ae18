import { MAX_SEARCH_PREFIX_LENGTH } from '@larkshift/domain/employees/buildSearchFields';
import type { Employee } from '@larkshift/domain/employees/employee';
import { normalizeSearchText } from '@larkshift/domain/search/normalizeSearchText';
import type { DateRange } from '@larkshift/domain/time/calendarDates';

import type { RecordFilter, RecordQuery } from './recordQuery';
import { buildRequestRangeFilters } from './requests.service';

interface TeamFilter {
  /** Ignored while there is a search text. */
  defaultCenterId: string | null;
  searchText: string;
  /** The sortName at which the page starts. */
  cursor: string;
}

/** The active reports of a manager, or every active employee for HR, in name order. */
export function buildTeamMembersQuery(
  viewer: Employee,
  { defaultCenterId, searchText, cursor }: TeamFilter,
): RecordQuery<'employees'> {
  const filters: RecordFilter<'employees'>[] = [
    viewer.role === 'hr' ? ['companyId', '==', viewer.companyId] : ['managerId', '==', viewer.id],
    ['active', '==', true],
    ['sortName', '>=', cursor],
  ];
  const searchPrefix = normalizeSearchText(searchText).slice(0, MAX_SEARCH_PREFIX_LENGTH);
  if (searchPrefix) filters.push(['searchPrefixes', 'array-contains', searchPrefix]);
  else if (defaultCenterId) filters.push(['defaultCenterId', '==', defaultCenterId]);
  return { collectionName: 'employees', filters, order: ['sortName', 'asc'] };
}

export function buildClockStatesQuery(
  companyId: string,
  employeeIds: string[],
): RecordQuery<'clockStates'> {
  return { collectionName: 'clockStates', filters: [['companyId', '==', companyId]], employeeIds };
}

export function buildApprovedRequestsQuery(
  companyId: string,
  range: DateRange,
  employeeIds: string[],
): RecordQuery<'requests'> {
  return {
    collectionName: 'requests',
    filters: [
      ['companyId', '==', companyId],
      ['status', '==', 'approved'],
      ...buildRequestRangeFilters(range),
    ],
    employeeIds,
  };
}
