import { MINUTE_MS } from '../time/durations';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** Both instants are by the phone's clock. A clock that was set back cannot prove a short absence. */
export function isUnlockRequired(backgroundedAt: number, now: number): boolean {
  const elapsedMs = now - backgroundedAt;
  return elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
}
