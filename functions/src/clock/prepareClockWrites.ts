import type { ClockEvent } from '@larkshift/domain/clock/clockEvent';
import type { ClockResult } from '@larkshift/domain/clock/contracts';
import { decideClockEvents } from '@larkshift/domain/clock/decideClockEvents';
import { applyExpiriesToEvent, type EarlyExpiry } from '@larkshift/domain/clock/earlyExpiry';
import type { StampedTap } from '@larkshift/domain/clock/stampClockTap';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { calculatePresence } from '../presence/calculatePresence';
import { writePresence } from '../presence/presenceWrites';
import { loadClockRecords } from './loadClockRecords';
import type { StoredClockSettings } from './loadClockSettings';

export interface ClockCall {
  context: CallerContext;
  settings: StoredClockSettings;
  taps: StampedTap[];
}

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

/**
 * Only reads and decides; the returned function writes, and returns each tap's result. Reading the
 * ClockState serializes the caller's taps against their other phones and against corrections.
 */
export async function prepareClockWrites(
  { context, settings, taps }: ClockCall,
  transaction: Transaction,
): Promise<() => ClockResult[]> {
  const { db, caller: employee } = context;
  const records = await loadClockRecords(context, transaction, settings, taps);
  const decision = decideClockEvents(records, taps);
  const { results, newResults, changedWorkDays, changedState, earlyExpiries } = decision;
  const expiredEvents = await loadExpiredEvents(context, transaction, earlyExpiries);
  const presenceOwner = { company: settings.company, employee, clockState: changedState };
  const presence = changedState && (await calculatePresence(context, transaction, presenceOwner));

  return () => {
    for (const event of expiredEvents) {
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
    if (presence) writePresence(context, transaction, presence);
    return results;
  };
}
