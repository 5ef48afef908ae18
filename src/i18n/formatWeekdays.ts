import { addDaysToDate } from '@larkshift/domain/time/calendarDates';

import { type DateStyle, formatDate } from './formatters';
import type { Language } from './language';

const REFERENCE_MONDAY = '2024-01-01';

/** `weekday` is 1 for Monday through 7 for Sunday. */
export function formatWeekday(language: Language, weekday: number, style: DateStyle): string {
  return formatDate(language, addDaysToDate(REFERENCE_MONDAY, weekday - 1), style);
}

/** Writes three or more consecutive days as a range: "Mon – Fri", but "Mon, Wed". */
export function formatWeekdays(language: Language, weekdays: number[]): string {
  const names = [...weekdays].sort().map((weekday) => formatWeekday(language, weekday, 'weekday'));
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isConsecutive && names.length > 2 ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}
