// One path per function, because Metro would bundle all of date-fns for an import of its index.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns noon in the runtime's timezone, for date-fns. The result is not a company instant. */
export function parseCalendarDate(date: string): Date {
  return new Date(getDateYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

function formatCalendarDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** Returns no dates when endDate is before startDate. */
export function listDates({ startDate, endDate }: DateRange): string[] {
  const length = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length }, (_, index) => addDaysToDate(startDate, index));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: string): number {
  return getISODay(parseCalendarDate(date));
}

export function getWeekRange(date: string, firstWeekday: number): DateRange {
  const startDate = addDaysToDate(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { startDate, endDate: addDaysToDate(startDate, 6) };
}

export function getDateYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getDateMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return getDateMonth(formatCalendarDate(addMonths(parseCalendarDate(`${month}-01`), monthCount)));
}

export function getMonthRange(month: string): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: formatCalendarDate(lastDayOfMonth(parseCalendarDate(startDate))) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** `dates` must not be empty. */
export function getEnclosingRange(dates: string[]): DateRange {
  return {
    startDate: dates.reduce((first, second) => (first < second ? first : second)),
    endDate: dates.reduce((first, second) => (first > second ? first : second)),
  };
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}
