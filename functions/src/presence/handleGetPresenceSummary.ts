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
  const loadFirstRecord = async (
    query: Query<PresenceRecord>,
  ): Promise<PresenceRecord | undefined> => listRecords(await transaction.get(query.limit(1)))[0];

  const presences = getCollection(db, 'presences').where('companyId', '==', caller.companyId);
  const notInQuery = presences.where('status', '==', 'not_in');
  const [workingCount, onBreakCount, notInCount, onLeaveCount, ...records] = await Promise.all([
    countRecords(presences.where('status', '==', 'working')),
    countRecords(presences.where('status', '==', 'on_break')),
    countRecords(notInQuery.where('sortAt', '<=', new Date(now))),
    countRecords(presences.where('status', '==', 'on_leave')),
    loadFirstRecord(presences.orderBy('updatedAt', 'desc')),
    loadFirstRecord(notInQuery.where('sortAt', '>', new Date(now))),
    // The filter excludes null, which would sort first.
    loadFirstRecord(presences.where('staleAt', '>=', new Date(0))),
  ]);
  const [lastUpdatedRecord, nextDueRecord, nextStaleRecord] = records;

  const nextChangeAt = Math.min(
    nextDueRecord?.sortAt ?? Infinity,
    nextStaleRecord?.staleAt ?? Infinity,
  );
  return {
    counts: {
      working: workingCount,
      on_break: onBreakCount,
      not_in: notInCount,
      on_leave: onLeaveCount,
    },
    countedAt: now,
    lastUpdatedAt: lastUpdatedRecord?.updatedAt ?? 0,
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
