import type { Employee } from '@larkshift/domain/employees/employee';

import {
  buildEmployeeSearchQuery,
  type EmployeeSearch,
  fetchEmployees,
} from '@/services/employees.service';

import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';
import { useSession } from '../session/useSession';
import { useDebouncedValue } from '../useDebouncedValue';

/** For HR. Matches the start of any word of the name, or of the employee number. */
export function useEmployeeSearch(search: EmployeeSearch): PagedQueryResult<Employee> {
  const companyId = useSession().company.id;
  const searchText = useDebouncedValue(search.searchText);
  return usePagedQuery(buildEmployeeSearchQuery(companyId, { ...search, searchText }));
}

/** Loads all matches of a search on demand, including those beyond the displayed pages. */
export function useAllEmployeeMatches(): ServerMutation<EmployeeSearch, Employee[]> {
  const companyId = useSession().company.id;
  return useServerMutation((backend, search) =>
    fetchEmployees(backend, buildEmployeeSearchQuery(companyId, search)),
  );
}
