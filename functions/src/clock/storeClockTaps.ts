import type { ClockResult } from '@larkshift/domain/clock/contracts';
import { decideClockEvents } from '@larkshift/domain/clock/decideClockEvents';
import type { StampedTap } from '@larkshift/domain/clock/stampClockTap';

import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadClockRecords, loadClockSettings } from './loadClockRecords';

/** Judges and stores the caller's taps in one transaction, which clockStates serializes. */
export async function storeClockTaps(
  context: CallerContext,
  taps: StampedTap[],
): Promise<ClockResult[]> {
  const { db } = context;
  const settings = await loadClockSettings(context, taps);
  return db.runTransaction(async (transaction) => {
    const records = await loadClockRecords(context, transaction, settings, taps);
    const { results, newResults, changedWorkDays, changedState } = decideClockEvents(records, taps);

    for (const { status, event } of newResults) {
      if (status === 'stored') {
        transaction.create(getCollection(db, 'clockEvents').doc(event.id), event);
      } else {
        transaction.create(getCollection(db, 'rejectedClockEvents').doc(event.id), event);
      }
    }
    for (const workDay of changedWorkDays) {
      transaction.set(getCollection(db, 'workDays').doc(workDay.id), workDay);
    }
    if (changedState) {
      transaction.set(getCollection(db, 'clockStates').doc(changedState.id), changedState);
    }
    return results;
  });
}
