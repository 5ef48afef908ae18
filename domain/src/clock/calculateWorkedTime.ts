import {
  appendToSessions,
  getOpenInterval,
  sortClockEvents,
  sumCompletedIntervals,
  type TimedEvent,
  type WorkedTime,
} from './workSessions';

/** The open interval counts to `now`, and counts nothing once its clock-in's expiresAt has passed. */
export function calculateWorkedTime({
  events,
  now,
}: {
  events: TimedEvent[];
  now: number;
}): WorkedTime {
  const sessions = sortClockEvents(events).reduce(appendToSessions, []);
  const { workedMs, breakMs } = sumCompletedIntervals(sessions);
  const session = sessions.at(-1);
  if (!session || session.end !== null || now >= session.expiresAt) return { workedMs, breakMs };

  const { start, isBreak } = getOpenInterval(session);
  const openMs = Math.max(0, now - start);
  return isBreak
    ? { workedMs, breakMs: breakMs + openMs }
    : { workedMs: workedMs + openMs, breakMs };
}
