import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import type { Violation } from '../violations/violation';
import type { ClockEvent } from './clockEvent';
import type { ClockTap } from './contracts';

const MAX_ONLINE_DELAY_MS = 30 * SECOND_MS;
const MAX_EVENT_AGE_MS = 12 * HOUR_MS;
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

/** Network time synchronization steps a phone's clock back by a few seconds. */
const MAX_BACKWARD_STEP_MS = 5 * SECOND_MS;

/** Keeps the time of a rejected event a valid date when the phone's clock was reset. */
const MAX_RECORDED_AGE_MS = 366 * DAY_MS;

export interface StampedTap
  extends ClockTap, Pick<ClockEvent, 'at' | 'receivedAt' | 'offlineQueued' | 'flags'> {
  timingViolation: Violation | null;
}

function findTimingViolation(delayMs: number): Violation | null {
  if (delayMs < -MAX_BACKWARD_STEP_MS) return { code: 'clock_event_in_future', params: {} };
  return delayMs > MAX_EVENT_AGE_MS ? { code: 'clock_event_too_old', params: {} } : null;
}

/** Converts a tap to server time. Only differences of the phone's clock are trusted. */
export function stampClockTap(
  tap: ClockTap,
  { sentAt, receivedAt }: { sentAt: number; receivedAt: number },
): StampedTap {
  const delayMs = sentAt - tap.tappedAt;
  const offlineQueued = tap.wasOffline || delayMs > MAX_ONLINE_DELAY_MS;

  // A clock that was wrong before the tap and was set right since then distorts delayMs.
  const offsetsMs = [receivedAt - sentAt, offlineQueued ? tap.knownOffsetMs : 0];
  const flags: StampedTap['flags'] = [];
  if (offlineQueued) flags.push('offline');
  if (offsetsMs.some((offsetMs) => Math.abs(offsetMs) > MAX_CLOCK_SKEW_MS)) {
    flags.push('device_clock_skew');
  }

  const at = receivedAt - Math.min(Math.max(delayMs, 0), MAX_RECORDED_AGE_MS);
  const timingViolation = findTimingViolation(delayMs);
  return { ...tap, at, receivedAt, offlineQueued, flags, timingViolation };
}
