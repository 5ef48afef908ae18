import type { AuditArea } from '@larkshift/domain/audit/auditAreas';
import type { AuditEntry } from '@larkshift/domain/audit/auditEntry';
import { getLocalDate } from '@larkshift/domain/time/wallClock';

import { buildAuditLogQuery } from '@/services/audit.service';

import { mapQueryResult } from '../queries/queryResult';
import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { useSession } from '../session/useSession';

interface AuditDay {
  date: string;
  entries: AuditEntry[];
}

function groupEntriesByDate(entries: AuditEntry[], timezone: string): AuditDay[] {
  const days: AuditDay[] = [];
  for (const entry of entries) {
    const date = getLocalDate(entry.createdAt, timezone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.entries.push(entry);
    else days.push({ date, entries: [entry] });
  }
  return days;
}

/** Newest first. A null area selects every entry. */
export function useAuditLog(area: AuditArea | null): PagedQueryResult<AuditDay> {
  const { id, timezone } = useSession().company;
  const { hasMore, loadMore, ...result } = usePagedQuery(buildAuditLogQuery(id, area));
  const days = mapQueryResult(result, (entries) => groupEntriesByDate(entries, timezone));
  return { ...days, hasMore, loadMore };
}
