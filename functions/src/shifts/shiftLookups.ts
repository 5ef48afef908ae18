// Two ways to find an employee's shifts. Use the buckets when the company's hasShiftBuckets is true.
import {
  SHIFT_WINDOW_AFTER_MS,
  SHIFT_WINDOW_BEFORE_MS,
} from '@larkshift/domain/clock/resolveWorkDate';
import type { ShiftSummary } from '@larkshift/domain/shifts/shift';
import { getShiftBucketId, listBucketShifts } from '@larkshift/domain/shifts/shiftBucket';
import { DAY_MS } from '@larkshift/domain/time/durations';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import { loadRecordBatch } from '../core/loadRecordBatch';

/** A shift lasts at most a day on the wall clock, which a clock change can lengthen. */
const MAX_SHIFT_DURATION_MS = 2 * DAY_MS;

/**
 * Selects at least the shifts whose clock-in window contains one of `times`, or an instant between
 * two of them that are at most SHIFT_BUCKET_MS apart.
 */
interface ShiftLookup {
  employeeId: string;
  times: number[];
}

export async function loadBucketShifts(
  db: Firestore,
  { employeeId, times }: ShiftLookup,
  transaction?: Transaction,
): Promise<ShiftSummary[]> {
  const shiftBuckets = times.map((at) => getShiftBucketId(employeeId, at));
  const batch = await loadRecordBatch(db, { shiftBuckets }, transaction);
  return listBucketShifts(batch('shiftBuckets'));
}

export async function queryShifts(
  db: Firestore,
  { employeeId, times }: ShiftLookup,
  transaction?: Transaction,
): Promise<ShiftSummary[]> {
  const latestStart = Math.max(...times) + SHIFT_WINDOW_BEFORE_MS;
  const query = getCollection(db, 'shifts')
    .where('employeeId', '==', employeeId)
    .where('end', '>=', new Date(Math.min(...times) - SHIFT_WINDOW_AFTER_MS))
    // Bounds the index scan, which would otherwise cover every future shift.
    .where('end', '<=', new Date(latestStart + MAX_SHIFT_DURATION_MS))
    .where('start', '<=', new Date(latestStart));
  return listRecords(await (transaction?.get(query) ?? query.get()));
}
