import type { ListedPresenceStatus } from '@larkshift/domain/shifts/getPresence';

import { buildEmployeeSearchQuery } from '@/services/employees.service';

import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';
import { usePresence } from './usePresence';

/** For HR: the live number of active employees in each status. */
export function useCompanyPresence(): QueryResult<Record<ListedPresenceStatus, number>> {
  const result = combineQueryResults({
    presenceById: usePresence(),
    inactiveEmployees: useLiveQuery(
      buildEmployeeSearchQuery(useSession().company.id, { searchText: '', group: 'deactivated' }),
    ),
  });

  return mapQueryResult(result, ({ presenceById, inactiveEmployees }) => {
    const inactiveIds = new Set(inactiveEmployees.map(({ id }) => id));
    const countEmployees = (status: ListedPresenceStatus): number =>
      [...presenceById].filter(
        ([id, presence]) => presence.status === status && !inactiveIds.has(id),
      ).length;
    return {
      working: countEmployees('working'),
      on_break: countEmployees('on_break'),
      not_in: countEmployees('not_in'),
      on_leave: countEmployees('on_leave'),
    };
  });
}
