import { addDaysToDate } from '../time/calendarDates';
import { MINUTE_MS, roundToMinutes } from '../time/durations';
import { toInstant, toTypedInstant, toWallClock, type WallClock } from '../time/wallClock';
import type { Violation } from '../violations/violation';
import type { Shift } from './shift';
import {
  calculateSpanMinutes,
  endsNextDay,
  type ShiftDetails,
  type ShiftTimes,
} from './shiftDetails';

/** A dated shift that is not assigned to an employee yet. */
export type ShiftSlot = Omit<Shift, 'id' | 'companyId' | 'employeeId' | 'seriesId'>;

function getWallClocks(date: string, times: ShiftTimes): [start: WallClock, end: WallClock] {
  return [
    { date, time: times.startTime },
    { date: endsNextDay(times) ? addDaysToDate(date, 1) : date, time: times.endTime },
  ];
}

/** Applies to the date that the user typed. Repeats and copies move past the gap instead. */
export function findNonexistentTime(
  date: string,
  times: ShiftTimes,
  timezone: string,
): Violation | null {
  const wallClock = getWallClocks(date, times).find(
    (candidate) => toTypedInstant(candidate, timezone) === null,
  );
  return wallClock ? { code: 'nonexistent_time', params: { ...wallClock } } : null;
}

function resolveInstant(wallClock: WallClock, timezone: string, storedAt?: number): number {
  if (storedAt !== undefined) {
    const { date, time } = toWallClock(storedAt, timezone);
    if (date === wallClock.date && time === wallClock.time) return storedAt;
  }
  return toInstant(wallClock, timezone);
}

/**
 * Keeps the wall-clock times across clock changes. A time that is unchanged from `storedShift`
 * keeps its instant, which matters in the hour that occurs twice.
 */
export function buildShiftSlot(
  date: string,
  details: ShiftDetails,
  timezone: string,
  storedShift?: Shift,
): ShiftSlot {
  const [startClock, endClock] = getWallClocks(date, details);
  const start = resolveInstant(startClock, timezone, storedShift?.start);
  const wallClockEnd = resolveInstant(endClock, timezone, storedShift?.end);
  // A start inside the spring gap moves forward, and can pass the end of a short shift.
  const end =
    wallClockEnd > start ? wallClockEnd : start + calculateSpanMinutes(details) * MINUTE_MS;
  const enteredMinutes = details.theoreticalMinutes;
  const theoreticalMinutes = Math.min(enteredMinutes, roundToMinutes(end - start));
  return {
    date,
    start,
    end,
    centerId: details.centerId,
    theoreticalMinutes,
    ...(theoreticalMinutes < enteredMinutes && { enteredMinutes }),
    note: details.note,
  };
}
