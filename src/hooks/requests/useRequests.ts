import type { Employee } from '@larkshift/domain/employees/employee';
import type { EmployeeRequest, RequestCategory } from '@larkshift/domain/requests/employeeRequest';

import { buildRequestsQuery } from '@/services/requests.service';

import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { useSession } from '../session/useSession';

/** One person's requests, newest first. A null category selects all of them. */
export function useRequests(
  employee: Employee,
  category: RequestCategory | null,
): PagedQueryResult<EmployeeRequest> {
  const isOwn = useSession().employee.id === employee.id;
  const allRequests = usePagedQuery({
    ...buildRequestsQuery(employee, null),
    savedAs: isOwn ? 'own' : undefined,
  });
  const needsCategoryQuery = category !== null && allRequests.hasMore;
  const categoryRequests = usePagedQuery({
    ...buildRequestsQuery(employee, category),
    // An empty employeeIds list starts no listener.
    employeeIds: needsCategoryQuery ? undefined : [],
  });

  if (category === null) return allRequests;
  // The loaded pages answer a filter at once and offline; the query adds the older requests.
  const loadedRequests = allRequests.data?.filter((request) => request.category === category);
  const isLoadedEnough = !needsCategoryQuery || (!categoryRequests.data && loadedRequests?.length);
  return isLoadedEnough ? { ...allRequests, data: loadedRequests } : categoryRequests;
}
