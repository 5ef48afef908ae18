import type { ClockEvent } from './clockEvent';
import type { ClockState } from './clockState';
import { advanceClockState } from './clockTransitions';

/**
 * Returns the state after an approved correction. `correctionEvents` are in order, with sequence
 * numbers above state.lastSequenceNumber, and are empty for a day that was not worked.
 */
export function applyCorrectionToState(
  state: ClockState | null,
  change: { correctionEvents: ClockEvent[]; supersededEvents: ClockEvent[] },
): ClockState | null {
  const clockOut = change.correctionEvents.at(-1);
  if (!state) return clockOut ? advanceClockState(null, clockOut) : null;

  const isSessionSuperseded = change.supersededEvents.some(
    ({ type, at }) => type === 'in' && at === state.openSession?.start,
  );
  const latestFields = clockOut &&
    clockOut.at > state.lastEventAt && {
      lastEventAt: clockOut.at,
      lastWorkDate: clockOut.workDate,
    };
  return {
    ...state,
    ...latestFields,
    lastSequenceNumber: clockOut?.sequenceNumber ?? state.lastSequenceNumber,
    openSession: isSessionSuperseded ? null : state.openSession,
  };
}
