import type { Interval } from '../records/fieldSchemas';
import type { ClockEvent } from './clockEvent';
import type { WorkSession } from './workDay';

export type TimedEvent = Pick<ClockEvent, 'type' | 'at'> &
  Partial<Pick<ClockEvent, 'sequenceNumber' | 'expiresAt' | 'centerId' | 'activityId'>>;

export function sortClockEvents<Event extends TimedEvent>(events: Event[]): Event[] {
  return [...events].sort(
    (first, second) =>
      first.at - second.at || (first.sequenceNumber ?? 0) - (second.sequenceNumber ?? 0),
  );
}

/** Work and break intervals alternate, empty ones included, so their counts give the state. */
export function getOpenInterval(session: WorkSession): { start: number; isBreak: boolean } {
  const isBreak = session.workIntervals.length > session.breakIntervals.length;
  const previousIntervals = isBreak ? session.workIntervals : session.breakIntervals;
  return { start: previousIntervals.at(-1)?.end ?? session.start, isBreak };
}

function continueSession(session: WorkSession, { type, at }: TimedEvent): WorkSession {
  const { start, isBreak } = getOpenInterval(session);
  if (type === (isBreak ? 'break_start' : 'break_end')) return session;
  const intervalsName = isBreak ? 'breakIntervals' : 'workIntervals';
  return {
    ...session,
    [intervalsName]: [...session[intervalsName], { start, end: at }],
    end: type === 'out' ? at : null,
  };
}

/** Ignores an event that is not a valid transition. Events must arrive in order. */
export function appendToSessions(sessions: WorkSession[], event: TimedEvent): WorkSession[] {
  if (event.type === 'in') {
    const { at, expiresAt = Infinity, centerId = null, activityId = null } = event;
    const intervals = { workIntervals: [], breakIntervals: [] };
    return [...sessions, { start: at, end: null, expiresAt, centerId, activityId, ...intervals }];
  }
  const session = sessions.at(-1);
  if (!session || session.end !== null) return sessions;
  return [...sessions.slice(0, -1), continueSession(session, event)];
}

function sumIntervals(intervals: Interval[]): number {
  return intervals.reduce((totalMs, { start, end }) => totalMs + end - start, 0);
}

export interface WorkedTime {
  workedMs: number;
  breakMs: number;
}

export function sumCompletedIntervals(sessions: WorkSession[]): WorkedTime {
  return {
    workedMs: sumIntervals(sessions.flatMap((session) => session.workIntervals)),
    breakMs: sumIntervals(sessions.flatMap((session) => session.breakIntervals)),
  };
}
