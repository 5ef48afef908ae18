import type { ClockEvent } from '@larkshift/domain/clock/clockEvent';
import type { ClockResult } from '@larkshift/domain/clock/contracts';
import { decideClockEvents } from '@larkshift/domain/clock/decideClockEvents';
import { applyExpiriesToEvent, type EarlyExpiry } from '@larkshift/domain/clock/earlyExpiry';
import type { StampedTap } from '@larkshift/domain/clock/stampClockTap';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadClockRecords } from './loadClockRecords';
import { loadClockSettings } from './loadClockSettings';

/** Returns the stored events that `expiries` change, with the change applied. */
async function loadExpiredEvents(
  { db, caller }: CallerContext,
  transaction: Transaction,
  expiries: EarlyExpiry[],
): Promise<ClockEvent[]> {
  if (expiries.length === 0) return [];
  const query = getCollection(db, 'clockEvents')
    .where('companyId', '==', caller.companyId)
    .where('employeeId', '==', caller.id)
    .where('workDate', 'in', [...new Set(expiries.map(({ workDate }) => workDate))]);
  return listRecords(await transaction.get(query)).flatMap((event) => {
    const expiredEvent = applyExpiriesToEvent(event, expiries);
    return expiredEvent === event ? [] : expiredEvent;
  });
}

/** Judges and stores the caller's taps in one transaction, which clockStates serializes. */
export async function storeClockTaps(
  context: CallerContext,
  taps: StampedTap[],
): Promise<ClockResult[]> {
  const { db } = context;
  const settings = await loadClockSettings(context, taps);
  return db.runTransaction(async (transaction) => {
    const records = await loadClockRecords(context, transaction, settings, taps);
    const decision = decideClockEvents(records, taps);
    const { results, newResults, changedWorkDays, changedState, earlyExpiries } = decision;

    for (const event of await loadExpiredEvents(context, transaction, earlyExpiries)) {
      transaction.set(getCollection(db, 'clockEvents').doc(event.id), event);
    }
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
