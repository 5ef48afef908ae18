import type { HolidayEntry } from '@larkshift/domain/holidays/contracts';
import { type DateRange, getYearRange, listDates } from '@larkshift/domain/time/calendarDates';
import { SECOND_MS } from '@larkshift/domain/time/durations';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import { ViolationError } from '@larkshift/domain/violations/violation';
import ICAL from 'ical.js';

import { isTimeoutError, runWithTimeout } from '../parsing/runWithTimeout';
import { listCalendarOccurrences, type Occurrence } from './listCalendarOccurrences';
import { toHolidayName } from './toHolidayName';

const PARSE_TIMEOUT_MS = 4 * SECOND_MS;

interface CalendarInput {
  text: string;
  year: number;
  /** Decides the date of a time given in UTC. Any other time keeps the date that it states. */
  timezone?: string;
}

/** A trailing space is part of the value only where the next line continues it. */
function normalizeLines(text: string): string {
  return text
    .trim()
    .replace(/\r\n?/g, '\n')
    .replace(/[ \t]+\n(?![ \t])/g, '\n');
}

function getOccurrenceRange({ start, end }: Occurrence, timezone: string): DateRange {
  const toDate = (time: ICAL.Time): string =>
    !time.isDate && time.zone === ICAL.Timezone.utcTimezone
      ? getLocalDate(time.toUnixTime() * SECOND_MS, timezone)
      : time.toString().slice(0, 10);
  const last = end.isDate ? end.clone().adjust(-1, 0, 0, 0) : end.clone().adjust(0, 0, 0, -1);
  return { startDate: toDate(start), endDate: toDate(last.compare(start) > 0 ? last : start) };
}

function listHolidays({ text, year, timezone = 'UTC' }: CalendarInput): HolidayEntry[] {
  const yearRange = getYearRange(year);
  const holidays = new Map<string, HolidayEntry>();
  // A UTC time on the next 1 January can fall on 31 December in `timezone`.
  for (const occurrence of listCalendarOccurrences(normalizeLines(text), year + 1)) {
    const { startDate, endDate } = getOccurrenceRange(occurrence, timezone);
    const name = toHolidayName(occurrence.event.summary ?? '');
    const dates = listDates({
      startDate: startDate > yearRange.startDate ? startDate : yearRange.startDate,
      endDate: endDate < yearRange.endDate ? endDate : yearRange.endDate,
    });
    for (const date of dates) holidays.set(`${date} ${name}`, { date, name });
  }
  return [...holidays.values()].sort((first, second) => first.date.localeCompare(second.date));
}

/** Returns one entry per date and event of `year`, in date order. */
export function parseHolidayCalendar(input: CalendarInput): HolidayEntry[] {
  try {
    // One step of ical.js never returns for a rule that no date satisfies, such as every
    // 30 February.
    return runWithTimeout(() => listHolidays(input), PARSE_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof ViolationError) throw error;
    if (isTimeoutError(error)) throw new ViolationError('calendar_too_complex');
    throw new ViolationError('calendar_invalid', { detail: String(error).slice(0, 200) });
  }
}
