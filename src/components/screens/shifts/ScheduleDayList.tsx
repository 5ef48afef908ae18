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
  header: ReactNode;
  empty: ReactNode;
  onEndReached?: () => void;
  onPressShift?: (shift: Shift) => void;
}

function groupByWeek(
  days: ScheduleDay[],
  { firstWeekday, formatDateRange }: Formatters,
): ListSection<ScheduleDay>[] {
  const weeks = new Map<string, ScheduleDay[]>();
  for (const day of days) {
    const { startDate } = getWeekRange(day.date, firstWeekday);
    weeks.set(startDate, [...(weeks.get(startDate) ?? []), day]);
  }
  return [...weeks].map(([startDate, items]) => {
    const minutes = sumScheduledMinutes(items);
    return {
      key: startDate,
      title: formatDateRange(getWeekRange(startDate, firstWeekday), 'long'),
      detail: minutes > 0 ? formatDuration(minutes) : undefined,
      items,
    };
  });
}

/** One person's days, grouped by week with the scheduled time of the listed days. */
export function ScheduleDayList({
  result,
  onPressShift,
  ...listProps
}: ScheduleDayListProps): ReactNode {
  const formatters = useFormatters();
  return (
    <GroupedList
      result={mapQueryResult(result, (days) => groupByWeek(days, formatters))}
      getKey={({ date }) => date}
      renderRow={(day) => <ScheduleDayRows day={day} onPressShift={onPressShift} />}
      {...listProps}
    />
  );
}
