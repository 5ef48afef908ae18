import {
  getPresenceSummaryContract,
  type PresenceSummary,
} from '@larkshift/domain/presence/contracts';
import { getRefetchDelayMs } from '@larkshift/domain/presence/getRefetchDelayMs';

import { callFunction } from '@/services/callFunction';
import { buildLastPresenceUpdateQuery } from '@/services/presence.service';

import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useFetchedQuery } from '../queries/useFetchedQuery';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/**
 * For HR: the number of people in each status. Firestore has no listener for a count, so the counts
 * are fetched again when any record changes, and at the instant that the server names.
 */
export function usePresenceSummary(): QueryResult<PresenceSummary> {
  const lastUpdate = useLiveQuery(buildLastPresenceUpdateQuery(useSession().company.id));
  const updatedAt = lastUpdate.data?.[0]?.updatedAt ?? 0;

  const summary = useFetchedQuery(
    ['presenceSummary'],
    (backend) => callFunction(backend, getPresenceSummaryContract, {}),
    (data) => getRefetchDelayMs(data, updatedAt),
  );
  // Without the listener the counts would stop following changes, so its failure is shown too.
  return mapQueryResult(combineQueryResults({ summary, lastUpdate }), (data) => data.summary);
}
