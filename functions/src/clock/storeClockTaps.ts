import type { ClockResult } from '@larkshift/domain/clock/contracts';
import type { StampedTap } from '@larkshift/domain/clock/stampClockTap';
import type { Firestore } from 'firebase-admin/firestore';

import type { CallerContext } from '../core/context';
import { createBatchLoader } from '../core/createBatchLoader';
import { loadClockSettings } from './loadClockSettings';
import { type ClockCall, prepareClockWrites } from './prepareClockWrites';

/** Bounds the number of people whose records one transaction locks. */
const MAX_CALLS_PER_TRANSACTION = 10;

function commitTogether(db: Firestore, calls: readonly ClockCall[]): Promise<ClockResult[][]> {
  return db.runTransaction(async (transaction) => {
    const writers = await Promise.all(calls.map((call) => prepareClockWrites(call, transaction)));
    return writers.map((writeRecords) => writeRecords());
  });
}

function commitSeparately(
  db: Firestore,
  calls: readonly ClockCall[],
): Promise<(ClockResult[] | Error)[]> {
  const commitAlone = (call: ClockCall): Promise<ClockResult[] | Error> =>
    db
      .runTransaction(async (transaction) => (await prepareClockWrites(call, transaction))())
      .catch((error: unknown) => (error instanceof Error ? error : new Error(String(error))));
  return Promise.all(calls.map(commitAlone));
}

const commitCall = createBatchLoader(
  MAX_CALLS_PER_TRANSACTION,
  (db: Firestore, calls: readonly ClockCall[]) => {
    // An employee's second call has to read what the first one writes.
    const employeeCount = new Set(calls.map(({ context }) => context.caller.id)).size;
    if (employeeCount === 1 || employeeCount < calls.length) return commitSeparately(db, calls);
    // One call's error must fail no other. The ids of the taps make the second attempt safe.
    return commitTogether(db, calls).catch(() => commitSeparately(db, calls));
  },
);

/** Judges and stores the caller's taps atomically. Concurrent callers can share the transaction. */
export async function storeClockTaps(
  context: CallerContext,
  taps: StampedTap[],
): Promise<ClockResult[]> {
  const settings = await loadClockSettings(context, taps);
  return commitCall(context.db, { context, settings, taps });
}
