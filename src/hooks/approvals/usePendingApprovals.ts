import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';

import { buildPendingApprovalsQuery } from '@/services/approvals.service';

import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { useSession } from '../session/useSession';
import { useCanDecide } from './useCanDecide';

/** Exceeds the largest count that formatPendingCount shows, with room for HR's own requests. */
const PAGE_SIZE = 120;

/** The requests that the signed-in user can decide, oldest first. */
export function usePendingApprovals(): PagedQueryResult<EmployeeRequest> {
  const canDecide = useCanDecide();
  const result = usePagedQuery(buildPendingApprovalsQuery(useSession().employee), PAGE_SIZE);
  const data = result.data
    ?.filter(({ employeeId }) => canDecide(employeeId))
    .sort((first, second) => first.createdAt - second.createdAt);
  return { ...result, data };
}
