import {
  type DateRange,
  getDateMonth,
  parseCalendarDate,
} from '@larkshift/domain/time/calendarDates';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import type { Language } from './language';

const NO_BREAK_SPACE = '\u00a0';

const LOCALES = { en: enGB, es };

const DATE_PATTERNS = {
  /** 8 Jan */
  short: { en: 'd MMM', es: 'd MMM' },
  /** 8 Jan 2027 */
  shortWithYear: { en: 'd MMM yyyy', es: 'd MMM yyyy' },
  /** Fri 8 Jan */
  medium: { en: 'EEE d MMM', es: 'EEE d MMM' },
  /** 8 January */
  long: { en: 'd MMMM', es: "d 'de' MMMM" },
  /** Friday 8 January */
  full: { en: 'EEEE d MMMM', es: "EEEE d 'de' MMMM" },
  /** Friday */
  weekdayName: { en: 'EEEE', es: 'EEEE' },
  /** Fri */
  weekday: { en: 'EEE', es: 'EEE' },
  /** F */
  weekdayInitial: { en: 'EEEEE', es: 'EEEEE' },
  /** 8 */
  day: { en: 'd', es: 'd' },
  /** January */
  monthName: { en: 'MMMM', es: 'MMMM' },
  /** January 2027 */
  month: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(language: Language, date: string, style: DateStyle = 'short'): string {
  return format(parseCalendarDate(date), DATE_PATTERNS[style][language], {
    locale: LOCALES[language],
  });
}

export function formatMonth(language: Language, month: string): string {
  return formatDate(language, `${month}-01`, 'month');
}

export function formatDateRange(
  language: Language,
  { startDate, endDate }: DateRange,
  style: DateStyle = 'short',
): string {
  const endText = formatDate(language, endDate, style);
  if (startDate === endDate) return endText;
  const isSameMonth = getDateMonth(startDate) === getDateMonth(endDate);
  return `${formatDate(language, startDate, isSameMonth ? 'day' : style)} – ${endText}`;
}

export function formatTimeOfDay(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The unit symbols are the same in each supported language. No-break spaces join the parts. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const hourParts = hours !== 0 ? [hours, 'h'] : [];
  const minuteParts = minutes !== 0 || hours === 0 ? [minutes, 'm'] : [];
  return [...hourParts, ...minuteParts].join(NO_BREAK_SPACE);
}

export function formatSignedDuration(totalMinutes: number): string {
  if (totalMinutes === 0) return formatDuration(0);
  return `${totalMinutes < 0 ? '−' : '+'}${formatDuration(Math.abs(totalMinutes))}`;
}

/** Spanish month and weekday names are lowercase except at the start of a line. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
