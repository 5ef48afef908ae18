import type { ListedPresenceStatus } from '@larkshift/domain/presence/presence';
import { isShiftUpcoming, type PresenceRecord } from '@larkshift/domain/presence/presenceRecord';

import { buildPresenceListQuery } from '@/services/presence.service';

import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { usePagedQuery } from '../queries/usePagedQuery';
import { useSession } from '../session/useSession';
import { usePresenceSummary } from './usePresenceSummary';

interface PresenceList {
  result: QueryResult<{ records: PresenceRecord[]; personCount: number }>;
  loadMore?: () => void;
}

/** For HR: the people in one status, live and a page at a time. */
export function usePresenceList(status: ListedPresenceStatus): PresenceList {
  const page = usePagedQuery(buildPresenceListQuery(useSession().company.id, status));
  const result = mapQueryResult(
    combineQueryResults({ records: page, summary: usePresenceSummary() }),
    ({ records, summary }) => ({
      records: records.filter((record) => !isShiftUpcoming(record, summary.countedAt)),
      personCount: summary.counts[status],
    }),
  );
  // Upcoming shifts sort last, so after the first of them no page has anyone to show.
  const isPageFullyShown = result.data?.records.length === page.data?.length;
  return { result, loadMore: isPageFullyShown ? page.loadMore : undefined };
}
