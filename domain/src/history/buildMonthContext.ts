import type { Interval } from '../records/fieldSchemas';
import { addDaysToDate, type DateRange, getMonthRange, listDates } from '../time/calendarDates';
import { toInstant } from '../time/wallClock';

const NIGHT_START_TIME = '22:00';
const NIGHT_END_TIME = '06:00';

/** A session can start on the date before its work date and end up to two dates after it. */
const SESSION_MARGIN_DAYS = 2;

interface MonthCalendar {
  month: string;
  timezone: string;
  dates: string[];
  nightWindows: Interval[];
}

export interface MonthContext extends MonthCalendar {
  now: number;
}

/** The dates whose WorkDays summarizeMonth needs. The earlier ones decide the first day's rest. */
export function getWorkDayRange(month: string): DateRange {
  const { startDate, endDate } = getMonthRange(month);
  return { startDate: addDaysToDate(startDate, -SESSION_MARGIN_DAYS), endDate };
}

/** Holds the month's timezone conversions, which are slow. Build it once for all employees. */
export function buildMonthCalendar(month: string, timezone: string): MonthCalendar {
  const { startDate, endDate } = getWorkDayRange(month);
  const nightDates = listDates({ startDate, endDate: addDaysToDate(endDate, SESSION_MARGIN_DAYS) });
  const nightWindows = nightDates.map((date) => ({
    start: toInstant({ date, time: NIGHT_START_TIME }, timezone),
    end: toInstant({ date: addDaysToDate(date, 1), time: NIGHT_END_TIME }, timezone),
  }));
  return { month, timezone, dates: listDates(getMonthRange(month)), nightWindows };
}

export function buildMonthContext({
  month,
  timezone,
  now,
}: Pick<MonthContext, 'month' | 'timezone' | 'now'>): MonthContext {
  return { ...buildMonthCalendar(month, timezone), now };
}
