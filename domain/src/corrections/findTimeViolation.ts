import type { Correction } from '../requests/employeeRequest';
import { calculateOverlapMs } from '../time/calculateOverlapMs';
import { countDaysBetween } from '../time/calendarDates';
import { HOUR_MS } from '../time/durations';
import { getLocalDate } from '../time/wallClock';
import type { Violation } from '../violations/violation';

const MAX_SPAN_HOURS = 16;

interface TimeRuleInput {
  date: string;
  correction: Correction;
  timezone: string;
  sentAt: number;
}

/** Checks the rules that depend on a correction's own times only. */
export function findTimeViolation({
  date,
  correction: { start, end, breaks },
  timezone,
  sentAt,
}: TimeRuleInput): Violation | null {
  if (end <= start) return { code: 'correction_end_before_start', params: {} };
  if (end - start > MAX_SPAN_HOURS * HOUR_MS) {
    return { code: 'correction_too_long', params: { maxHours: MAX_SPAN_HOURS } };
  }
  if (end > sentAt) return { code: 'correction_in_future', params: {} };
  const isNearDate = (at: number): boolean =>
    Math.abs(countDaysBetween(date, getLocalDate(at, timezone))) <= 1;
  if (!isNearDate(start) || !isNearDate(end)) {
    return { code: 'correction_wrong_date', params: { date } };
  }
  const hasBreakOutside = breaks.some(
    (interval) => interval.start < start || interval.end <= interval.start || interval.end > end,
  );
  if (hasBreakOutside) return { code: 'correction_break_outside', params: {} };
  const haveBreaksOverlap = breaks.some((interval, index) =>
    breaks.slice(0, index).some((earlier) => calculateOverlapMs(earlier, interval) > 0),
  );
  return haveBreaksOverlap ? { code: 'correction_breaks_overlap', params: {} } : null;
}
