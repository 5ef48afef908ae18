import type { WorkDay, WorkSession } from '../clock/workDay';
import type { Holiday } from '../holidays/holiday';
import type { EmployeeRequest } from '../requests/employeeRequest';
import type { Shift } from '../shifts/shift';
import { calculateOverlapMs } from '../time/calculateOverlapMs';
import { roundToMinutes } from '../time/durations';
import type { MonthContext } from './buildMonthContext';
import { calculateScheduledMinutes } from './calculateScheduledMinutes';
import { listDayFlags } from './listDayFlags';
import { type CountedLeave, listDayLeave } from './listDayLeave';
import type { DaySummary } from './monthSummary';

/** One employee's records, in any order. Records of other dates are ignored. */
export interface MonthRecords {
  /** For the dates of getWorkDayRange. */
  workDays: WorkDay[];
  shifts: Pick<Shift, 'date' | 'end' | 'theoreticalMinutes'>[];
  /** Of any category and status. Approved leave and pending corrections count. */
  requests: (CountedLeave & Pick<EmployeeRequest, 'startDate' | 'verified'>)[];
  /** The holidays of the company and of the employee's default center. */
  holidays: Pick<Holiday, 'date' | 'name'>[];
}

function calculateNightMinutes(sessions: WorkSession[], { nightWindows }: MonthContext): number {
  let nightMs = 0;
  for (const interval of sessions.flatMap((session) => session.workIntervals)) {
    for (const night of nightWindows) nightMs += calculateOverlapMs(interval, night);
  }
  return roundToMinutes(nightMs);
}

function findPreviousEnd(date: string, workDays: WorkDay[]): number | null {
  let previousDay: WorkDay | undefined;
  for (const workDay of workDays) {
    const isCandidate = workDay.date < date && workDay.sessions.length > 0;
    if (isCandidate && (!previousDay || workDay.date > previousDay.date)) previousDay = workDay;
  }
  return previousDay?.sessions.at(-1)?.end ?? null;
}

function listDistinctIds(ids: (string | null)[]): string[] {
  return [...new Set(ids)].filter((id) => id !== null);
}

export function summarizeDay(
  context: MonthContext,
  { workDays, shifts, requests, holidays }: MonthRecords,
  date: string,
): DaySummary {
  const workDay = workDays.find((candidate) => candidate.date === date);
  const { sessions = [], workedMinutes = 0, breakMinutes = 0 } = workDay ?? {};
  const holidayName = holidays.find((holiday) => holiday.date === date)?.name ?? null;
  const scheduledMinutes = calculateScheduledMinutes({ date, shifts, requests });
  const haveShiftsEnded = shifts.every((shift) => shift.date !== date || shift.end <= context.now);
  const hasOpenSession = sessions.some(
    ({ end, expiresAt }) => end === null && context.now < expiresAt,
  );
  const isOver = haveShiftsEnded && !hasOpenSession;
  const hasPendingCorrection = requests.some(
    ({ category, status, verified, startDate }) =>
      category === 'correction' && status === 'pending' && verified && startDate === date,
  );

  return {
    date,
    start: sessions[0]?.start ?? null,
    end: sessions.at(-1)?.end ?? null,
    sessionCount: sessions.length,
    hasOpenSession,
    workedMinutes,
    breakMinutes,
    scheduledMinutes,
    scheduledToDateMinutes: isOver ? scheduledMinutes : Math.min(scheduledMinutes, workedMinutes),
    nightMinutes: calculateNightMinutes(sessions, context),
    holidayMinutes: holidayName === null ? 0 : workedMinutes,
    holidayName,
    leave: listDayLeave(date, requests),
    centerIds: listDistinctIds(sessions.map((session) => session.centerId)),
    activityIds: listDistinctIds(sessions.map((session) => session.activityId)),
    flags: listDayFlags(context, {
      workDay,
      previousEnd: findPreviousEnd(date, workDays),
      scheduledMinutes,
      haveShiftsEnded,
      hasPendingCorrection,
    }),
  };
}
