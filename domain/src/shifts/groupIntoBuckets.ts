import type { Shift } from './shift';
import { bucketEntrySchema, listShiftBucketIds, type ShiftBucket } from './shiftBucket';

/** Returns the buckets that `shifts` belong to, by id. Each holds only its part of `shifts`. */
export function groupIntoBuckets(shifts: Shift[]): Map<string, ShiftBucket> {
  const buckets = new Map<string, ShiftBucket>();
  for (const shift of shifts) {
    const { companyId, employeeId } = shift;
    for (const id of listShiftBucketIds(employeeId, shift)) {
      const bucket = buckets.get(id) ?? { id, companyId, employeeId, shiftsById: {} };
      bucket.shiftsById[shift.id] = bucketEntrySchema.parse(shift);
      buckets.set(id, bucket);
    }
  }
  return buckets;
}
