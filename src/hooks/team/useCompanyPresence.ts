import { groupByPresence, type PresenceGroups } from '@larkshift/domain/shifts/groupByPresence';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { toInstant } from '@larkshift/domain/time/wallClock';

import { buildLeaversQuery } from '@/services/team.service';

import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';
import { useToday } from '../time/useCurrentTime';
import { usePresence } from './usePresence';

/** A leaver can keep planned shifts and leave. Two years is twice the longest repeat or request. */
const LEAVER_LOOKBACK_DAYS = 731;

/** For HR: the active employees in each status, live. It reads no active employee's record. */
export function useCompanyPresence(): QueryResult<PresenceGroups> {
  const { company } = useSession();
  const date = addDaysToDate(useToday(), -LEAVER_LOOKBACK_DAYS);
  const minDeactivatedAt = toInstant({ date, time: '00:00' }, company.timezone);
  const result = combineQueryResults({
    presenceById: usePresence(),
    leavers: useLiveQuery(buildLeaversQuery(company.id, minDeactivatedAt)),
  });

  return mapQueryResult(result, ({ presenceById, leavers }) => {
    const leaverIds = new Set(leavers.map(({ id }) => id));
    const entries = [...presenceById].map(([employeeId, presence]) => ({ employeeId, presence }));
    return groupByPresence(entries.filter(({ employeeId }) => !leaverIds.has(employeeId)));
  });
}
