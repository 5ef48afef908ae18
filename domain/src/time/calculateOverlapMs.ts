import type { Interval } from '../records/fieldSchemas';

/** Returns 0 for intervals that are apart or that only touch. */
export function calculateOverlapMs(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}
