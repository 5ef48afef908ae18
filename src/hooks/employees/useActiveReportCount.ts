import type { Employee } from '@larkshift/domain/employees/employee';

import { buildActiveReportsQuery } from '@/services/employees.service';

import { useLiveQuery } from '../queries/useLiveQuery';

/** For HR. Returns 0 until the reports have loaded. */
export function useActiveReportCount(manager: Employee): number {
  const query = manager.reportIds.length > 0 ? buildActiveReportsQuery(manager) : null;
  return useLiveQuery(query).data?.length ?? 0;
}
