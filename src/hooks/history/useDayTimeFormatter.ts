import { countDaysBetween } from '@larkshift/domain/time/calendarDates';
import { toWallClock } from '@larkshift/domain/time/wallClock';

import { useSession } from '../session/useSession';
import { useFormatters } from '../time/useFormatters';

/** Formats an instant of a work date, as "06:00 +1" when it falls on the next date. */
export type DayTimeFormatter = (at: number, workDate: string) => string;

/** A closed month passes the timezone that it was closed in. */
export function useDayTimeFormatter(timezone?: string): DayTimeFormatter {
  const { company } = useSession();
  const { formatTimeOfDay } = useFormatters();
  return (at, workDate) => {
    const { date, time } = toWallClock(at, timezone ?? company.timezone);
    const dayOffset = countDaysBetween(workDate, date);
    if (dayOffset === 0) return formatTimeOfDay(time);
    return `${formatTimeOfDay(time)} ${dayOffset < 0 ? '−' : '+'}${Math.abs(dayOffset)}`;
  };
}
