// A rejected clock-out expires its session. If the session stayed open, the next clock-out would
// count the time since the rejected one as work.
import { buildSessionFields } from './buildWorkDay';
import type { ClockEvent, RejectedClockEvent } from './clockEvent';
import type { ClockState } from './clockState';
import { MAX_JITTER_MS } from './clockTransitions';
import type { WorkDay } from './workDay';

export interface EarlyExpiry {
  workDate: string;
  /** The session's clock-in, and the sequence number of its last event. */
  start: number;
  lastSequenceNumber: number;
  expiresAt: number;
}

export function findEarlyExpiry(
  state: ClockState | null,
  { type, at }: RejectedClockEvent,
): EarlyExpiry | null {
  if (type !== 'out' || !state?.openSession) return null;
  const { lastEventAt, lastSequenceNumber, openSession } = state;
  const { workDate, start } = openSession;
  // A clock-out from before the session's start belongs to an earlier session on another phone.
  if (at < start - MAX_JITTER_MS) return null;
  const expiresAt = Math.max(at, lastEventAt);
  return expiresAt < openSession.expiresAt
    ? { workDate, start, lastSequenceNumber, expiresAt }
    : null;
}

export function applyExpiryToState(state: ClockState, { expiresAt }: EarlyExpiry): ClockState {
  return { ...state, openSession: state.openSession && { ...state.openSession, expiresAt } };
}

export function applyExpiryToWorkDay(workDay: WorkDay, { start, expiresAt }: EarlyExpiry): WorkDay {
  const sessions = workDay.sessions.map((session) =>
    session.start >= start ? { ...session, expiresAt } : session,
  );
  return { ...workDay, ...buildSessionFields(sessions) };
}

/** Applies the last of `expiries` that covers `event`, and returns `event` itself if none does. */
export function applyExpiriesToEvent(event: ClockEvent, expiries: EarlyExpiry[]): ClockEvent {
  const expiry = expiries
    .filter(
      ({ workDate, start, lastSequenceNumber }) =>
        event.workDate === workDate &&
        event.at >= start &&
        event.sequenceNumber <= lastSequenceNumber,
    )
    .at(-1);
  return expiry ? { ...event, expiresAt: expiry.expiresAt } : event;
}
