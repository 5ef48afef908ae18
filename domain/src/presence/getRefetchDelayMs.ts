import { SECOND_MS } from '../time/durations';
import type { PresenceSummary } from './contracts';

/** A burst of clock-ins causes one fetch per this period. */
const MIN_DELAY_MS = SECOND_MS;

/** A write that waited on a lock can commit this long after its `updatedAt`, and go unnoticed. */
const MAX_COMMIT_DELAY_MS = 10 * SECOND_MS;

/** Returns null when only another write can change the counts. `updatedAt` is the newest known. */
export function getRefetchDelayMs(summary: PresenceSummary, updatedAt: number): number | null {
  const { countedAt, lastUpdatedAt, nextChangeAt } = summary;
  if (updatedAt > lastUpdatedAt) return MIN_DELAY_MS;

  const isRecentlyUpdated = countedAt - lastUpdatedAt < MAX_COMMIT_DELAY_MS;
  const delayMs = Math.min(
    isRecentlyUpdated ? MAX_COMMIT_DELAY_MS : Infinity,
    nextChangeAt === null ? Infinity : nextChangeAt - countedAt,
  );
  return Number.isFinite(delayMs) ? Math.max(delayMs, MIN_DELAY_MS) : null;
}
