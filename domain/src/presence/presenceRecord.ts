import { z } from 'zod';

import { employeeRecordSchema, instantSchema } from '../records/fieldSchemas';
import { SHIFT_BUCKET_MS } from '../shifts/shiftBucket';
import { LISTED_PRESENCE_STATUSES, listedPresenceSchema } from './presence';

/** How far ahead a record considers shifts and leave. Two consecutive buckets cover it. */
export const PRESENCE_HORIZON_MS = SHIFT_BUCKET_MS;

/**
 * One employee's presence, stored so that HR's lists can be counted and paged. The id is the
 * employee's id. The defaults describe a record that was marked stale before it was first built.
 */
export const presenceRecordSchema = employeeRecordSchema.extend({
  employeeName: z.string().default(''),
  /** Null when the employee is in no list. "not_in" is stored ahead of its shift's start. */
  presence: listedPresenceSchema.nullable().default(null),
  status: z.enum(LISTED_PRESENCE_STATUSES).nullable().default(null),
  /** Orders a list: the clock-in, the start of the shift or the last date of the leave. */
  sortAt: instantSchema.default(0),
  /** The record must be rebuilt from this instant on. Null for a deactivated employee. */
  staleAt: instantSchema.nullable(),
  updatedAt: instantSchema,
});
export type PresenceRecord = z.infer<typeof presenceRecordSchema>;

/** True for a "not_in" record whose shift has not started, which is in no list yet. */
export function isShiftUpcoming({ status, sortAt }: PresenceRecord, now: number): boolean {
  return status === 'not_in' && sortAt > now;
}
