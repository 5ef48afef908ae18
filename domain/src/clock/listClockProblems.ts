import type { ClockEvent, RejectedClockEvent } from './clockEvent';
import type { WorkDay, WorkSession } from './workDay';
import { sortClockEvents } from './workSessions';

/** A work date that needs a correction. */
export interface ClockProblem {
  date: string;
  /** The clock-in of a session that expired without a clock-out. */
  expiredSessionStart: number | null;
  rejectedEvents: RejectedClockEvent[];
}

interface ProblemSources {
  workDays: WorkDay[];
  /** Where an id repeats, the later entry wins. */
  rejectedEvents: RejectedClockEvent[];
  /** The phone's recent events, which can hold a clock-out that `workDays` does not have yet. */
  events: ClockEvent[];
  now: number;
}

/** Returns the latest date first. */
export function listClockProblems(sources: ProblemSources): ClockProblem[] {
  const { workDays, events, now } = sources;
  const hasExpired = ({ start, end, expiresAt }: WorkSession): boolean =>
    end === null &&
    now >= expiresAt &&
    !events.some(({ type, at }) => type === 'out' && start <= at && at < expiresAt);

  const rejectedById = new Map(sources.rejectedEvents.map((event) => [event.id, event]));
  const rejectedEvents = sortClockEvents(
    [...rejectedById.values()].filter((event) => event.supersededBy === null),
  );
  const dates = new Set([
    ...workDays.map((workDay) => workDay.date),
    ...rejectedEvents.map((event) => event.workDate),
  ]);
  return [...dates]
    .sort()
    .reverse()
    .map((date) => ({
      date,
      expiredSessionStart:
        workDays.find((workDay) => workDay.date === date)?.sessions.find(hasExpired)?.start ?? null,
      rejectedEvents: rejectedEvents.filter((event) => event.workDate === date),
    }))
    .filter((problem) => problem.expiredSessionStart !== null || problem.rejectedEvents.length > 0);
}
