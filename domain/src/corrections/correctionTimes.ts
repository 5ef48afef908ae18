import { z } from 'zod';

import { instantSchema, timeOfDaySchema } from '../records/fieldSchemas';
import { type Correction, MAX_CORRECTION_BREAK_COUNT } from '../requests/employeeRequest';
import { addDaysToDate, countDaysBetween } from '../time/calendarDates';
import { MINUTE_MS } from '../time/durations';
import {
  getLocalDate,
  toInstant,
  toTypedInstant,
  toWallClock,
  type WallClock,
} from '../time/wallClock';
import type { Violation } from '../violations/violation';
import { DEFAULT_BREAK_MINUTES } from './suggestCorrection';

/** A start that moves by more than this has crossed midnight, as from 22:00 to 00:30. */
const MIDNIGHT_CROSSING_HOURS = 18;

const MINUTES_BEFORE_FIRST_BREAK = 240;
const MINUTES_BETWEEN_BREAKS = 60;
const ARBITRARY_DATE = '2000-01-01';

/** `storedAt` keeps the seconds of an unedited time, and its occurrence in a repeated hour. */
const timeFieldSchema = z.object({ time: timeOfDaySchema, storedAt: instantSchema.nullable() });
type TimeField = z.infer<typeof timeFieldSchema>;

/** A correction as the form edits it. A time before the start's is on the day after the start. */
export const correctionTimesSchema = z.object({
  /** The days from the work date to the date of the start. */
  startDayOffset: z.number().int(),
  start: timeFieldSchema,
  end: timeFieldSchema,
  breaks: z
    .array(z.object({ start: timeFieldSchema, end: timeFieldSchema }))
    .max(MAX_CORRECTION_BREAK_COUNT),
});
export type CorrectionTimes = z.infer<typeof correctionTimesSchema>;

interface WorkDate {
  date: string;
  timezone: string;
}

type Resolution =
  { correction: Correction; violation: null } | { correction: null; violation: Violation };

function toTimeField(at: number, timezone: string): TimeField {
  return { time: toWallClock(at, timezone).time, storedAt: at };
}

export function toCorrectionTimes(
  { start, end, breaks }: Correction,
  { date, timezone }: WorkDate,
): CorrectionTimes {
  return {
    startDayOffset: countDaysBetween(date, getLocalDate(start, timezone)),
    start: toTimeField(start, timezone),
    end: toTimeField(end, timezone),
    breaks: breaks.map((interval) => ({
      start: toTimeField(interval.start, timezone),
      end: toTimeField(interval.end, timezone),
    })),
  };
}

/** Returns the days from the work date to the date of `field`. */
export function getDayOffset(times: CorrectionTimes, field: TimeField): number {
  return times.startDayOffset + (field.time < times.start.time ? 1 : 0);
}

export function changeStartTime(times: CorrectionTimes, time: string): CorrectionTimes {
  const hourChange = Number(time.slice(0, 2)) - Number(times.start.time.slice(0, 2));
  const dayChange = Math.abs(hourChange) > MIDNIGHT_CROSSING_HOURS ? -Math.sign(hourChange) : 0;
  const startDayOffset = Math.max(-1, Math.min(1, times.startDayOffset + dayChange));
  return { ...times, startDayOffset, start: { ...times.start, time } };
}

function addMinutesToField({ time }: TimeField, minuteCount: number): TimeField {
  const at = toInstant({ date: ARBITRARY_DATE, time }, 'UTC') + minuteCount * MINUTE_MS;
  return { time: toWallClock(at, 'UTC').time, storedAt: null };
}

export function addBreak(times: CorrectionTimes): CorrectionTimes {
  const lastBreak = times.breaks.at(-1);
  const start = lastBreak
    ? addMinutesToField(lastBreak.end, MINUTES_BETWEEN_BREAKS)
    : addMinutesToField(times.start, MINUTES_BEFORE_FIRST_BREAK);
  const end = addMinutesToField(start, DEFAULT_BREAK_MINUTES);
  return { ...times, breaks: [...times.breaks, { start, end }] };
}

export function resolveCorrectionTimes(
  times: CorrectionTimes,
  { date, timezone }: WorkDate,
): Resolution {
  const skippedTimes: WallClock[] = [];
  const resolveField = (field: TimeField): number => {
    const wallClock = { date: addDaysToDate(date, getDayOffset(times, field)), time: field.time };
    if (field.storedAt !== null) {
      const stored = toWallClock(field.storedAt, timezone);
      if (stored.date === wallClock.date && stored.time === wallClock.time) return field.storedAt;
    }
    const at = toTypedInstant(wallClock, timezone);
    if (at === null) skippedTimes.push(wallClock);
    return at ?? Number.NaN;
  };

  const correction = {
    start: resolveField(times.start),
    end: resolveField(times.end),
    breaks: times.breaks.map(({ start, end }) => ({
      start: resolveField(start),
      end: resolveField(end),
    })),
  };
  const [skippedTime] = skippedTimes;
  return skippedTime
    ? { correction: null, violation: { code: 'nonexistent_time', params: { ...skippedTime } } }
    : { correction, violation: null };
}
