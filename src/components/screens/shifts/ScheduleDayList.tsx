import { type ScheduleDay, sumScheduledMinutes } from '@larkshift/domain/shifts/scheduleDay';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { getWeekRange } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';

import { GroupedList, type ListSection } from '@/components/ui/GroupedList';
import { mapQueryResult, type QueryResult } from '@/hooks/queries/queryResult';
import { type Formatters, useFormatters } from '@/hooks/time/useFormatters';
import { formatDuration } from '@/i18n/formatters';

import { ScheduleDayRows } from './ScheduleDayRows';

interface ScheduleDayListProps {
  result: QueryResult<ScheduleDay[]>;
  /** The date where the list starts. Its week is titled from this date, to match the total. */
  firstDate?: string;
  header: ReactNode;
  empty: ReactNode;
  onEndReached?: () => void;
  onPressShift?: (shift: Shift) => void;
}

function groupByWeek(
  days: ScheduleDay[],
  { firstWeekday, formatDateRange }: Formatters,
  firstDate: string | undefined,
): ListSection<ScheduleDay>[] {
  const weeks = new Map<string, ScheduleDay[]>();
  for (const day of days) {
    const { startDate } = getWeekRange(day.date, firstWeekday);
    weeks.set(startDate, [...(weeks.get(startDate) ?? []), day]);
  }
  return [...weeks].map(([startDate, items]) => {
    const minutes = sumScheduledMinutes(items);
    const week = getWeekRange(startDate, firstWeekday);
    const isPartialWeek =
      firstDate !== undefined &&
      startDate < firstDate &&
      items.every(({ date }) => date >= firstDate);
    return {
      key: startDate,
      title: formatDateRange(isPartialWeek ? { ...week, startDate: firstDate } : week, 'long'),
      detail: minutes > 0 ? formatDuration(minutes) : undefined,
      items,
    };
  });
}

/** One person's days, grouped by week with the scheduled time of the listed days. */
export function ScheduleDayList({
  result,
  firstDate,
  onPressShift,
  ...listProps
}: ScheduleDayListProps): ReactNode {
  const formatters = useFormatters();
  return (
    <GroupedList
      result={mapQueryResult(result, (days) => groupByWeek(days, formatters, firstDate))}
      getKey={({ date }) => date}
      renderRow={(day) => <ScheduleDayRows day={day} onPressShift={onPressShift} />}
      {...listProps}
    />
  );
}
