import { MAX_SEARCH_PREFIX_LENGTH } from '@larkshift/domain/employees/buildSearchFields';
import { type Employee, MANAGER_ROLES } from '@larkshift/domain/employees/employee';
import { normalizeSearchText } from '@larkshift/domain/search/normalizeSearchText';
import { SECOND_MS } from '@larkshift/domain/time/durations';

import type { Backend } from '@/ports/backend';

import { applyDeadline } from './networkErrors';
import { type RecordFilter, type RecordQuery, subscribeToRecords } from './recordQuery';

const MAX_FETCHED_EMPLOYEE_COUNT = 5000;
const FETCH_TIMEOUT_MS = 30 * SECOND_MS;

export const EMPLOYEE_GROUPS = ['active', 'not_signed_in', 'managers', 'deactivated'] as const;
export type EmployeeGroup = (typeof EMPLOYEE_GROUPS)[number];

export interface EmployeeSearch {
  searchText: string;
  group: EmployeeGroup;
  /** Matches the default center. It applies to the group "active" only. */
  centerId?: string | null;
}

function buildGroupFilters({ group, centerId }: EmployeeSearch): RecordFilter<'employees'>[] {
  if (group === 'not_signed_in') return [['firstSignInAt', '==', null]];
  if (group === 'managers') return [['role', 'in', MANAGER_ROLES]];
  return group === 'active' && centerId ? [['defaultCenterId', '==', centerId]] : [];
}

export function buildEmployeeSearchQuery(
  companyId: string,
  search: EmployeeSearch,
): RecordQuery<'employees'> {
  const filters: RecordFilter<'employees'>[] = [
    ['companyId', '==', companyId],
    ['active', '==', search.group !== 'deactivated'],
    ...buildGroupFilters(search),
  ];
  const prefix = normalizeSearchText(search.searchText).slice(0, MAX_SEARCH_PREFIX_LENGTH);
  if (prefix) filters.push(['searchPrefixes', 'array-contains', prefix]);
  return { collectionName: 'employees', filters, order: ['sortName', 'asc'] };
}

/** For HR. `manager.reportIds` also holds the deactivated reports. */
export function buildActiveReportsQuery(manager: Employee): RecordQuery<'employees'> {
  return {
    collectionName: 'employees',
    filters: [
      ['companyId', '==', manager.companyId],
      ['managerId', '==', manager.id],
      ['active', '==', true],
    ],
  };
}

/** Reads every page of a search once. */
export function fetchEmployees(
  { db }: Backend,
  query: RecordQuery<'employees'>,
): Promise<Employee[]> {
  let unsubscribe = (): void => undefined;
  const firstResult = new Promise<Employee[]>((resolve, reject) => {
    const boundedQuery = { ...query, limit: MAX_FETCHED_EMPLOYEE_COUNT };
    unsubscribe = subscribeToRecords(db, boundedQuery, resolve, reject);
  });
  return applyDeadline(firstResult, FETCH_TIMEOUT_MS).finally(() => unsubscribe());
}
