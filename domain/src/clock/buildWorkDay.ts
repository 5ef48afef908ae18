import { roundToMinutes } from '../time/durations';
import type { ClockEvent, RejectedClockEvent } from './clockEvent';
import { getWorkDayId, type WorkDay, type WorkSession } from './workDay';
import { appendToSessions, sortClockEvents, sumCompletedIntervals } from './workSessions';

export function addWorkDayFlags(workDay: WorkDay, flags: WorkDay['flags']): WorkDay {
  return { ...workDay, flags: [...new Set([...workDay.flags, ...flags])].sort() };
}

/** Returns `sessions` with the fields that repeat their state for queries. */
export function buildSessionFields(
  sessions: WorkSession[],
): Pick<WorkDay, 'sessions' | 'hasUnclosedSession' | 'unclosedExpiresAt'> {
  const unclosedExpiresAt = sessions.find((session) => session.end === null)?.expiresAt ?? null;
  return { sessions, hasUnclosedSession: unclosedExpiresAt !== null, unclosedExpiresAt };
}

/** Needs none of the day's earlier events, so recording an event does not have to read them. */
export function appendToWorkDay(workDay: WorkDay, event: ClockEvent): WorkDay {
  const sessions = appendToSessions(workDay.sessions, event);
  const { workedMs, breakMs } = sumCompletedIntervals(sessions);
  return {
    ...addWorkDayFlags(workDay, event.flags),
    shiftId: workDay.shiftId ?? event.shiftId,
    workedMinutes: roundToMinutes(workedMs),
    breakMinutes: roundToMinutes(breakMs),
    ...buildSessionFields(sessions),
  };
}

interface WorkDaySource extends Pick<WorkDay, 'companyId' | 'employeeId' | 'date'> {
  /** The date's events in any order, superseded ones included. */
  events?: ClockEvent[];
  rejectedEvents?: Pick<RejectedClockEvent, 'supersededBy'>[];
}

export function buildWorkDay({
  companyId,
  employeeId,
  date,
  events = [],
  rejectedEvents = [],
}: WorkDaySource): WorkDay {
  const flags: WorkDay['flags'] = [];
  const isCorrected =
    events.some((event) => event.source === 'correction') ||
    [...events, ...rejectedEvents].some((event) => event.supersededBy !== null);
  if (isCorrected) flags.push('corrected');
  if (rejectedEvents.some((event) => event.supersededBy === null)) flags.push('rejected_events');

  const emptyWorkDay: WorkDay = {
    id: getWorkDayId(employeeId, date),
    companyId,
    employeeId,
    date,
    shiftId: null,
    workedMinutes: 0,
    breakMinutes: 0,
    ...buildSessionFields([]),
    flags,
  };
  const countedEvents = events.filter((event) => event.supersededBy === null);
  return sortClockEvents(countedEvents).reduce(appendToWorkDay, emptyWorkDay);
}
