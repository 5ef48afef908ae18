import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';

import { buildDecidedRequestsQuery } from '@/services/approvals.service';

import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { useSession } from '../session/useSession';

/** The decided requests of the user's reports, or of the company for HR, latest first. */
export function useDecidedRequests(): PagedQueryResult<EmployeeRequest> {
  const result = usePagedQuery(buildDecidedRequestsQuery(useSession().employee));
  // Over 30 reports, the result concatenates several queries that are each sorted on their own.
  const data =
    result.data &&
    [...result.data].sort((first, second) => (second.decidedAt ?? 0) - (first.decidedAt ?? 0));
  return { ...result, data };
}
