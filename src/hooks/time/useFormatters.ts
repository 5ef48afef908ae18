import type { Interval } from '@larkshift/domain/records/fieldSchemas';
import type { DateRange } from '@larkshift/domain/time/calendarDates';
import { toWallClock } from '@larkshift/domain/time/wallClock';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type DateStyle,
  formatDate,
  formatDateRange,
  formatMonth,
  formatTimeOfDay,
} from '@/i18n/formatters';
import { type Language, toLanguage } from '@/i18n/language';

import { useSession } from '../session/useSession';

export interface Formatters {
  language: Language;
  /** The phone's first day of the week: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
  formatDate: (date: string, style?: DateStyle) => string;
  formatDateRange: (range: DateRange, style?: DateStyle) => string;
  formatMonth: (month: string) => string;
  formatNumber: (value: number) => string;
  /** Formats an instant in the company's timezone. */
  formatTime: (at: number) => string;
  formatTimeRange: (interval: Interval) => string;
  /** Formats an HH:mm value. */
  formatTimeOfDay: (time: string) => string;
}

const formattersByLocale = new Map<string, Formatters>();

function createFormatters(language: Language, timezone: string): Formatters {
  const [calendar] = getCalendars();
  const uses24HourClock = calendar.uses24hourClock ?? true;
  const numberFormat = new Intl.NumberFormat(language);
  const formatTime = (at: number): string =>
    formatTimeOfDay(toWallClock(at, timezone).time, uses24HourClock);
  return {
    language,
    // expo-localization numbers the days from Sunday = 1.
    firstWeekday: (calendar.firstWeekday ?? 2) - 1 || 7,
    formatDate: (date, style) => formatDate(language, date, style),
    formatDateRange: (range, style) => formatDateRange(language, range, style),
    formatMonth: (month) => formatMonth(language, month),
    formatNumber: (value) => numberFormat.format(value),
    formatTime,
    formatTimeRange: ({ start, end }) => `${formatTime(start)} – ${formatTime(end)}`,
    formatTimeOfDay: (time) => formatTimeOfDay(time, uses24HourClock),
  };
}

/** Each list row needs formatters, and creating them calls native code. */
function getFormatters(language: Language, timezone: string): Formatters {
  const key = `${language} ${timezone}`;
  const formatters = formattersByLocale.get(key) ?? createFormatters(language, timezone);
  formattersByLocale.set(key, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  const language = toLanguage(useTranslation().i18n.language);
  const { timezone } = useSession().company;
  return useMemo(() => getFormatters(language, timezone), [language, timezone]);
}
