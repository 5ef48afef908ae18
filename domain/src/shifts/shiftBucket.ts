import { z } from 'zod';

import { SHIFT_WINDOW_AFTER_MS, SHIFT_WINDOW_BEFORE_MS } from '../clock/resolveWorkDate';
import { employeeRecordSchema, idSchema, type Interval } from '../records/fieldSchemas';
import { DAY_MS } from '../time/durations';
import { type ShiftSummary, shiftSummarySchema } from './shift';

/** Part of the stored format: bucket n covers the nth period of this length since the epoch. */
export const SHIFT_BUCKET_MS = 7 * DAY_MS;

export const bucketEntrySchema = shiftSummarySchema.omit({ id: true });

/**
 * A copy of one employee's shifts whose clock-in window overlaps one period. Its id follows from an
 * instant, so the server finds the shifts at that instant without a query.
 */
export const shiftBucketSchema = employeeRecordSchema.extend({
  shiftsById: z.record(idSchema, bucketEntrySchema).default({}),
});
export type ShiftBucket = z.infer<typeof shiftBucketSchema>;

export function getShiftBucketId(employeeId: string, at: number): string {
  return `${employeeId}_${Math.floor(at / SHIFT_BUCKET_MS)}`;
}

/** A clock-in window is shorter than a bucket, so it overlaps one or two. */
export function listShiftBucketIds(employeeId: string, { start, end }: Interval): string[] {
  const windowBounds = [start - SHIFT_WINDOW_BEFORE_MS, end + SHIFT_WINDOW_AFTER_MS];
  return [...new Set(windowBounds.map((at) => getShiftBucketId(employeeId, at)))];
}

/** Returns each shift once, even if two of the buckets hold it. */
export function listBucketShifts(buckets: ShiftBucket[]): ShiftSummary[] {
  const entries = buckets.flatMap(({ shiftsById }) => Object.entries(shiftsById));
  return [...new Map(entries)].map(([id, entry]) => ({ id, ...entry }));
}
