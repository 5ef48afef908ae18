import type { Interval } from '../records/fieldSchemas';
import { toInstant, toWallClock } from '../time/wallClock';

/** Returns the interval that has the same dates and wall-clock times in newTimezone. */
export function moveIntervalToTimezone(
  interval: Interval,
  oldTimezone: string,
  newTimezone: string,
): Interval {
  const start = toInstant(toWallClock(interval.start, oldTimezone), newTimezone);
  const end = toInstant(toWallClock(interval.end, oldTimezone), newTimezone);
  // A clock change can move the start of a short interval past its end.
  return { start, end: end > start ? end : start + interval.end - interval.start };
}
