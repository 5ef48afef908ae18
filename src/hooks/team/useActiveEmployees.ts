import type { Employee } from '@larkshift/domain/employees/employee';

import { buildEmployeeSearchQuery } from '@/services/employees.service';

import type { QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** For HR: every active employee, in name order. The headcount bounds the reads. */
export function useActiveEmployees(): QueryResult<Employee[]> {
  const companyId = useSession().company.id;
  return useLiveQuery(buildEmployeeSearchQuery(companyId, { searchText: '', group: 'active' }));
}
