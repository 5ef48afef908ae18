import type { Interval } from '@larkshift/domain/records/fieldSchemas';
import { addMonthsToMonth } from '@larkshift/domain/time/calendarDates';
import { toInstant } from '@larkshift/domain/time/wallClock';

/** `end` is the first instant of the next month. */
export function getMonthInterval(month: string, timezone: string): Interval {
  return {
    start: toInstant({ date: `${month}-01`, time: '00:00' }, timezone),
    end: toInstant({ date: `${addMonthsToMonth(month, 1)}-01`, time: '00:00' }, timezone),
  };
}
