import type { Shift } from '../shifts/shift';
import { MINUTE_MS } from '../time/durations';
import type { Violation } from '../violations/violation';
import type { ClockEvent, ClockEventType } from './clockEvent';
import type { ClockState, ClockStatus } from './clockState';
import { calculateSessionExpiry, findShiftAt, resolveWorkDate } from './resolveWorkDate';

/** An event up to this long before the previous one is clamped to it, rather than rejected. */
export const MAX_JITTER_MS = 2 * MINUTE_MS;

export const VALID_EVENT_TYPES: Record<ClockStatus, ClockEventType[]> = {
  off: ['in'],
  working: ['break_start', 'out'],
  on_break: ['break_end', 'out'],
};

export function findTransitionViolation(
  status: ClockStatus,
  type: ClockEventType,
): Violation | null {
  if (VALID_EVENT_TYPES[status].includes(type)) return null;
  if (status === 'off') return { code: 'clock_not_clocked_in', params: {} };
  if (type === 'in') return { code: 'clock_already_clocked_in', params: {} };
  return {
    code: status === 'on_break' ? 'clock_already_on_break' : 'clock_not_on_break',
    params: {},
  };
}

/** What a clock-in fixes for every event of its session. */
export type SessionFields = Pick<
  ClockEvent,
  'workDate' | 'shiftId' | 'centerId' | 'activityId' | 'expiresAt'
>;

export function getSessionFields(source: SessionFields): SessionFields {
  const { workDate, shiftId, centerId, activityId, expiresAt } = source;
  return { workDate, shiftId, centerId, activityId, expiresAt };
}

export function resolveSessionSchedule(clockIn: {
  at: number;
  shifts: Pick<Shift, 'id' | 'start' | 'end'>[];
  timezone: string;
}): Pick<SessionFields, 'workDate' | 'shiftId' | 'expiresAt'> {
  const { date, shiftId } = resolveWorkDate(clockIn);
  const expiresAt = calculateSessionExpiry(clockIn.at, findShiftAt(clockIn.at, clockIn.shifts));
  return { workDate: date, shiftId, expiresAt };
}

/** Returns the state after `event`, which must be a valid transition from `state`. */
export function advanceClockState(state: ClockState | null, event: ClockEvent): ClockState {
  const start = event.type === 'in' ? event.at : (state?.openSession?.start ?? event.at);
  const session = { ...getSessionFields(event), start, isOnBreak: event.type === 'break_start' };
  return {
    id: event.employeeId,
    companyId: event.companyId,
    employeeId: event.employeeId,
    lastEventAt: event.at,
    lastSequenceNumber: event.sequenceNumber,
    lastWorkDate: event.workDate,
    openSession: event.type === 'out' ? null : session,
  };
}
