import type { PresenceSummary } from '@larkshift/domain/presence/contracts';
import type { PresenceRecord } from '@larkshift/domain/presence/presenceRecord';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { rebuildStalePresences } from './rebuildStalePresences';

async function loadSummary(
  { db, caller, now }: CallerContext,
  transaction: Transaction,
): Promise<PresenceSummary> {
  const countRecords = async (query: Query<PresenceRecord>): Promise<number> =>
    (await transaction.get(query.count())).data().count;
  const loadFirst = async (query: Query<PresenceRecord>): Promise<PresenceRecord | undefined> =>
    listRecords(await transaction.get(query.limit(1)))[0];

  const presences = getCollection(db, 'presences').where('companyId', '==', caller.companyId);
  const notIn = presences.where('status', '==', 'not_in');
  const [working, onBreak, overdue, onLeave, lastUpdated, nextDue, nextStale] = await Promise.all([
    countRecords(presences.where('status', '==', 'working')),
    countRecords(presences.where('status', '==', 'on_break')),
    countRecords(notIn.where('sortAt', '<=', new Date(now))),
    countRecords(presences.where('status', '==', 'on_leave')),
    loadFirst(presences.orderBy('updatedAt', 'desc')),
    loadFirst(notIn.where('sortAt', '>', new Date(now))),
    // The filter excludes null, which would sort first.
    loadFirst(presences.where('staleAt', '>=', new Date(0))),
  ]);

  const nextChangeAt = Math.min(nextDue?.sortAt ?? Infinity, nextStale?.staleAt ?? Infinity);
  return {
    counts: { working, on_break: onBreak, not_in: overdue, on_leave: onLeave },
    countedAt: now,
    lastUpdatedAt: lastUpdated?.updatedAt ?? 0,
    nextChangeAt: Number.isFinite(nextChangeAt) ? nextChangeAt : null,
  };
}

/** The counts come from one snapshot, so nobody who changes status is counted twice. */
export async function handleGetPresenceSummary(context: CallerContext): Promise<PresenceSummary> {
  await rebuildStalePresences(context);
  return context.db.runTransaction((transaction) => loadSummary(context, transaction), {
    readOnly: true,
  });
}
