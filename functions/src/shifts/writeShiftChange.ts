import { PRESENCE_HORIZON_MS } from '@larkshift/domain/presence/presenceRecord';
import { groupIntoBuckets } from '@larkshift/domain/shifts/groupIntoBuckets';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { markPresenceStale } from '../presence/presenceWrites';

/** A shift that is only in `before` is deleted, and one that is only in `after` is created. */
interface ShiftChange {
  /** As the transaction read them. */
  before: Shift[];
  after: Shift[];
}

function writeShifts({ db }: ServerContext, transaction: Transaction, change: ShiftChange): void {
  const collection = getCollection(db, 'shifts');
  const storedIds = new Set(change.before.map(({ id }) => id));
  const retainedIds = new Set(change.after.map(({ id }) => id));
  for (const id of storedIds) {
    if (!retainedIds.has(id)) transaction.delete(collection.doc(id));
  }
  for (const shift of change.after) {
    if (storedIds.has(shift.id)) transaction.set(collection.doc(shift.id), shift);
    else transaction.create(collection.doc(shift.id), shift);
  }
}

/** A merge changes only the named shifts, so no bucket has to be read. */
function writeBuckets({ db }: ServerContext, transaction: Transaction, change: ShiftChange): void {
  const bucketsBefore = groupIntoBuckets(change.before);
  const bucketsAfter = groupIntoBuckets(change.after);
  for (const [id, { companyId, employeeId }] of new Map([...bucketsBefore, ...bucketsAfter])) {
    const removedIds = Object.keys(bucketsBefore.get(id)?.shiftsById ?? {});
    const shiftsById = {
      ...Object.fromEntries(removedIds.map((shiftId) => [shiftId, FieldValue.delete()])),
      ...bucketsAfter.get(id)?.shiftsById,
    };
    const reference = getCollection(db, 'shiftBuckets').doc(id);
    transaction.set(reference, { companyId, employeeId, shiftsById }, { merge: true });
  }
}

/** A record goes stale by itself before the start of a shift that is beyond its horizon. */
function markPresencesStale(
  context: ServerContext,
  transaction: Transaction,
  { before, after }: ShiftChange,
): void {
  const { now } = context;
  const upcomingShifts = [...before, ...after].filter(
    ({ start, end }) => now < end && start < now + PRESENCE_HORIZON_MS,
  );
  const shiftsByEmployee = new Map(upcomingShifts.map((shift) => [shift.employeeId, shift]));
  for (const shift of shiftsByEmployee.values()) markPresenceStale(context, transaction, shift);
}

/** The only writer of shifts. It keeps the records that derive from them in the same commit. */
export function writeShiftChange(
  context: ServerContext,
  transaction: Transaction,
  change: ShiftChange,
): void {
  writeShifts(context, transaction, change);
  writeBuckets(context, transaction, change);
  markPresencesStale(context, transaction, change);
}
