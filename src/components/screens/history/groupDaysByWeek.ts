import type { DaySummary, MonthSummary } from '@larkshift/domain/history/monthSummary';
import { getMonthRange, getWeekRange } from '@larkshift/domain/time/calendarDates';

import type { ListSection } from '@/components/ui/GroupedList';
import { listElapsedDays } from '@/hooks/history/listElapsedDays';
import type { Formatters } from '@/hooks/time/useFormatters';
import { formatDuration } from '@/i18n/formatters';

/** Returns the days up to `today`, newest first. A week is cut at the month's first and last day. */
export function groupDaysByWeek(
  summary: MonthSummary,
  today: string,
  { firstWeekday, formatDateRange }: Formatters,
): ListSection<DaySummary>[] {
  const month = getMonthRange(summary.month);
  const days = listElapsedDays(summary, today).reverse();
  const getWeekStart = (date: string): string => getWeekRange(date, firstWeekday).startDate;

  return [...new Set(days.map((day) => getWeekStart(day.date)))].map((weekStart) => {
    const { endDate } = getWeekRange(weekStart, firstWeekday);
    const items = days.filter((day) => getWeekStart(day.date) === weekStart);
    const minutes = items.reduce((total, day) => total + day.workedMinutes, 0);
    const range = {
      startDate: weekStart < month.startDate ? month.startDate : weekStart,
      endDate: endDate > month.endDate ? month.endDate : endDate,
    };
    return {
      key: weekStart,
      title: formatDateRange(range, 'long'),
      detail: minutes > 0 ? formatDuration(minutes) : undefined,
      items,
    };
  });
}
