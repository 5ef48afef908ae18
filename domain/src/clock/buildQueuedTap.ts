import type { Violation } from '../violations/violation';
import { type ClockState, getClockStatus } from './clockState';
import { getSessionFields } from './clockTransitions';
import type { ClockTap } from './contracts';
import { UNCHECKED_GEOFENCE } from './evaluateGeofence';
import { type ClockSettings, planClockIn } from './planClockIn';
import type { QueuedTap } from './queuedTap';

/** Prepares a tap on the phone. With a `violation`, the geofence refuses it and it is not queued. */
export function buildQueuedTap(
  settings: ClockSettings,
  state: ClockState | null,
  tap: ClockTap,
): { queuedTap: QueuedTap; violation: Violation | null } {
  const at = tap.tappedAt + tap.knownOffsetMs;
  const clockIn = planClockIn(settings, { ...tap, at });

  if (tap.type === 'in') {
    const { session, geofence } = clockIn;
    const { location, flags, violation } = geofence;
    // Naming the center that was checked saves the server a search for the nearest.
    const checkedTap = { ...tap, centerId: session.centerId };
    return { queuedTap: { tap: checkedTap, session, location, flags }, violation };
  }
  const openSession = getClockStatus(state, at) === 'off' ? null : state?.openSession;
  const session = getSessionFields(openSession ?? clockIn.session);
  const { location, flags } = UNCHECKED_GEOFENCE;
  return { queuedTap: { tap, session, location, flags }, violation: null };
}
