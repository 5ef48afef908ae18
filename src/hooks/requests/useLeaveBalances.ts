import type { Employee } from '@larkshift/domain/employees/employee';
import type { LeaveBalance } from '@larkshift/domain/requests/leaveBalance';

import { buildLeaveBalancesQuery } from '@/services/requests.service';

import type { QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** One person's stored balances of all years. The user's own are readable offline. */
export function useLeaveBalances(
  employee: Pick<Employee, 'id' | 'companyId'>,
): QueryResult<LeaveBalance[]> {
  const isOwn = useSession().employee.id === employee.id;
  return useLiveQuery({ ...buildLeaveBalancesQuery(employee), savedAs: isOwn ? 'own' : undefined });
}
