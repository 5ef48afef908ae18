import type { WorkDay, WorkSession } from '../clock/workDay';
import type { Interval } from '../records/fieldSchemas';
import type { Correction } from '../requests/employeeRequest';
import { calculateOverlapMs } from '../time/calculateOverlapMs';
import { addDaysToDate, type DateRange } from '../time/calendarDates';
import type { Violation } from '../violations/violation';

/** Both a correction and a session can reach into the dates next to their own. */
const NEIGHBOUR_DAYS = 3;

interface DayRuleInput {
  date: string;
  /** Null voids the day's entries. */
  correction: Correction | null;
  /** The employee's WorkDays for the dates of getNeighbourRange. */
  workDays: WorkDay[];
  hasOtherPendingCorrection: boolean;
  sentAt: number;
  now: number;
}

export function getNeighbourRange(date: string): DateRange {
  return {
    startDate: addDaysToDate(date, -NEIGHBOUR_DAYS),
    endDate: addDaysToDate(date, NEIGHBOUR_DAYS),
  };
}

function isOpen(session: WorkSession, now: number): boolean {
  return session.end === null && now < session.expiresAt;
}

/** The open interval of an expired session counts nothing, so it occupies no time. */
function listCountedIntervals(session: WorkSession, now: number): Interval[] {
  return isOpen(session, now) ? [{ start: session.start, end: now }] : session.workIntervals;
}

/** Checks a correction against what is already recorded and requested. */
export function findDayViolation(input: DayRuleInput): Violation | null {
  const { date, correction, workDays, sentAt, now } = input;
  if (input.hasOtherPendingCorrection) {
    return { code: 'correction_already_pending', params: { date } };
  }
  const workDay = workDays.find((candidate) => candidate.date === date);
  const replacedSessions = workDay?.sessions.filter((session) => session.start <= sentAt) ?? [];
  if (replacedSessions.some((session) => isOpen(session, now))) {
    return { code: 'correction_open_session', params: {} };
  }
  if (!correction) {
    const hasEntries = replacedSessions.length > 0 || workDay?.flags.includes('rejected_events');
    return hasEntries ? null : { code: 'correction_nothing_to_void', params: {} };
  }
  const overlappedDay = workDays.find(
    (otherDay) =>
      otherDay.date !== date &&
      otherDay.sessions
        .flatMap((session) => listCountedIntervals(session, now))
        .some((interval) => calculateOverlapMs(interval, correction) > 0),
  );
  return overlappedDay
    ? { code: 'correction_overlap', params: { date: overlappedDay.date } }
    : null;
}
