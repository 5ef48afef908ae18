import fc from 'fast-check';

import { findShiftAt } from '../../clock/resolveWorkDate';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { groupIntoBuckets } from '../groupIntoBuckets';
import { getShiftBucketId, listBucketShifts, listShiftBucketIds } from '../shiftBucket';

/** Bucket 2983 starts here. */
const BOUNDARY = Date.parse('2027-03-04T00:00Z');

function buildShift(id, start, end) {
  return { id, companyId: 'co', employeeId: 'ana', centerId: 'a', date: '2027-03-03', start, end };
}

test.each([
  ['ends over 4 h before a boundary', -13, -5, ['ana_2982']],
  ['ends within 4 h of a boundary', -12, -4, ['ana_2982', 'ana_2983']],
  ['starts within 2 h of a boundary', 1, 9, ['ana_2982', 'ana_2983']],
  ['starts 2 h after a boundary', 2, 10, ['ana_2983']],
])('lists the buckets of a shift that %s', (_description, startHours, endHours, expectedIds) => {
  const interval = { start: BOUNDARY + startHours * HOUR_MS, end: BOUNDARY + endHours * HOUR_MS };
  expect(listShiftBucketIds('ana', interval)).toEqual(expectedIds);
});

test('lists a shift once when two buckets hold it', () => {
  const buckets = groupIntoBuckets([buildShift('night', BOUNDARY - HOUR_MS, BOUNDARY + HOUR_MS)]);
  expect(listBucketShifts([...buckets.values()]).map(({ id }) => id)).toEqual(['night']);
});

test("a tap finds the same shift in its instant's bucket as among all shifts", () => {
  const offsets = fc.integer({ min: -2000, max: 2000 }).map((minutes) => minutes * MINUTE_MS);
  const durations = fc.integer({ min: 1, max: 1500 }).map((minutes) => minutes * MINUTE_MS);
  const schedules = fc.array(fc.tuple(offsets, durations), { maxLength: 5 });
  const property = fc.property(schedules, offsets, (schedule, tapOffsetMs) => {
    const shifts = schedule.map(([offsetMs, durationMs], index) =>
      buildShift(`shift-${index}`, BOUNDARY + offsetMs, BOUNDARY + offsetMs + durationMs),
    );
    const at = BOUNDARY + tapOffsetMs;
    const bucket = groupIntoBuckets(shifts).get(getShiftBucketId('ana', at));
    const bucketShifts = listBucketShifts(bucket ? [bucket] : []);
    expect(findShiftAt(at, bucketShifts)?.id).toBe(findShiftAt(at, shifts)?.id);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
