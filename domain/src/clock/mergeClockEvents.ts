import type { Employee } from '../employees/employee';
import { buildClockEvent } from './buildClockEvent';
import type { ClockEvent } from './clockEvent';
import { type ClockState, getClockStatus } from './clockState';
import { advanceClockState, findTransitionViolation } from './clockTransitions';
import type { QueuedTap } from './queuedTap';
import { sortClockEvents } from './workSessions';

interface ClockSources {
  employee: Pick<Employee, 'id' | 'companyId'>;
  /** What the server has stored. Where an id repeats, the later entry wins. */
  confirmedEvents: ClockEvent[];
  queuedTaps: QueuedTap[];
  serverOffsetMs: number;
}

export interface MergedClockEvents {
  /** The counted events in order, unsent ones included. */
  events: ClockEvent[];
  unsentEvents: ClockEvent[];
  state: ClockState | null;
}

function predictEvent(
  { employee, serverOffsetMs }: ClockSources,
  state: ClockState | null,
  { tap, session, location, flags }: QueuedTap,
): ClockEvent {
  const at = Math.max(tap.tappedAt + serverOffsetMs, state?.lastEventAt ?? 0);
  const isInOpenSession = tap.type !== 'in' && getClockStatus(state, at) !== 'off';
  const expiresAt = session.expiresAt + serverOffsetMs - tap.knownOffsetMs;
  return buildClockEvent({
    employee,
    tap: { ...tap, at, receivedAt: at, offlineQueued: tap.wasOffline, flags: [] },
    sequenceNumber: (state?.lastSequenceNumber ?? 0) + 1,
    session: (isInOpenSession && state?.openSession) || { ...session, expiresAt },
    geofence: { location, flags, violation: null },
  });
}

/** Returns what the phone shows: the confirmed events, followed by the taps that are still queued. */
export function mergeClockEvents(sources: ClockSources): MergedClockEvents {
  const confirmedById = new Map(sources.confirmedEvents.map((event) => [event.id, event]));
  const countedEvents = sortClockEvents(
    [...confirmedById.values()].filter((event) => event.supersededBy === null),
  );
  let state = countedEvents.reduce<ClockState | null>(advanceClockState, null);

  const unsentEvents: ClockEvent[] = [];
  for (const queuedTap of sources.queuedTaps) {
    if (confirmedById.has(queuedTap.tap.id)) continue;
    const event = predictEvent(sources, state, queuedTap);
    unsentEvents.push(event);
    // Another phone can have changed the state since the tap.
    if (!findTransitionViolation(getClockStatus(state, event.at), event.type)) {
      state = advanceClockState(state, event);
    }
  }
  return { events: [...countedEvents, ...unsentEvents], unsentEvents, state };
}
