import type { TimedEvent } from '../clock/workSessions';
import type { Interval } from '../records/fieldSchemas';
import { type Correction, MAX_CORRECTION_BREAK_COUNT } from '../requests/employeeRequest';
import type { Shift } from '../shifts/shift';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { toInstant } from '../time/wallClock';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_SPAN_MS = 8 * HOUR_MS;
export const DEFAULT_BREAK_MINUTES = 30;

type PlannedShift = Pick<Shift, 'start' | 'end' | 'theoreticalMinutes'>;

interface RecordedDay {
  date: string;
  timezone: string;
  /** The counted and the rejected events, in time order. */
  events: TimedEvent[];
  /** In time order. */
  shifts: PlannedShift[];
}

/** Returns a break near the middle of `interval` that starts a whole number of hours into it. */
function suggestBreak({ start, end }: Interval, durationMs: number): Interval {
  const offsetMs = Math.max(0, Math.round((end - start - durationMs) / 2 / HOUR_MS)) * HOUR_MS;
  return { start: start + offsetMs, end: start + offsetMs + durationMs };
}

function listShiftGaps(shifts: PlannedShift[]): Interval[] {
  return shifts.map(({ end }, index) => ({ start: end, end: shifts[index + 1]?.start ?? end }));
}

/** A shift's span beyond its theoretical time is a break, as is the gap between two shifts. */
function listPlannedBreaks(shifts: PlannedShift[]): Interval[] {
  const shiftBreaks = shifts.map((shift) =>
    suggestBreak(shift, shift.end - shift.start - shift.theoreticalMinutes * MINUTE_MS),
  );
  return [...shiftBreaks, ...listShiftGaps(shifts)];
}

/** The gap between two sessions is a break. */
function listRecordedBreaks(events: TimedEvent[], end: number): Interval[] {
  const breaks: Interval[] = [];
  let stop: TimedEvent | null = null;
  for (const event of events) {
    if (event.type === 'break_start' || event.type === 'out') {
      stop ??= event;
    } else if (stop) {
      breaks.push({ start: stop.at, end: event.at });
      stop = null;
    }
  }
  if (stop) {
    const hasClockOut = events.at(-1)?.type === 'out';
    const defaultEnd = Math.min(end, stop.at + DEFAULT_BREAK_MINUTES * MINUTE_MS);
    breaks.push({ start: stop.at, end: hasClockOut ? end : defaultEnd });
  }
  return breaks;
}

/** Returns the gaps between shifts that follow `lastEvent`, or that a break it starts falls in. */
function listRemainingGaps(shifts: PlannedShift[], lastEvent: TimedEvent): Interval[] {
  if (lastEvent.type === 'out') return [];
  const gaps = listShiftGaps(shifts);
  if (lastEvent.type !== 'break_start') return gaps.filter(({ start }) => start > lastEvent.at);
  const breakEnd = lastEvent.at + DEFAULT_BREAK_MINUTES * MINUTE_MS;
  return gaps.map(({ start, end }) => ({ start: Math.max(start, breakEnd), end }));
}

function keepLongestBreaks(breaks: Interval[]): Interval[] {
  return breaks
    .filter(({ start, end }) => end > start)
    .sort((first, second) => second.end - second.start - (first.end - first.start))
    .slice(0, MAX_CORRECTION_BREAK_COUNT)
    .sort((first, second) => first.start - second.start);
}

/** Prefills a correction from the recorded day, and takes whatever that lacks from the shifts. */
export function suggestCorrection({ date, timezone, events, shifts }: RecordedDay): Correction {
  const plannedStart = shifts[0]?.start ?? toInstant({ date, time: DEFAULT_START_TIME }, timezone);
  const plannedEnd = shifts.at(-1)?.end;
  const [firstEvent] = events;
  const lastEvent = events.at(-1);
  if (!firstEvent || !lastEvent) {
    const end = plannedEnd ?? plannedStart + DEFAULT_SPAN_MS;
    return { start: plannedStart, end, breaks: keepLongestBreaks(listPlannedBreaks(shifts)) };
  }

  const start = firstEvent.type === 'in' ? firstEvent.at : Math.min(plannedStart, firstEvent.at);
  const end =
    lastEvent.type === 'out'
      ? lastEvent.at
      : Math.max(plannedEnd ?? start + DEFAULT_SPAN_MS, lastEvent.at);
  const breaks = [...listRecordedBreaks(events, end), ...listRemainingGaps(shifts, lastEvent)];
  return { start, end, breaks: keepLongestBreaks(breaks) };
}
