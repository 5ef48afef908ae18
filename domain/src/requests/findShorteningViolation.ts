import type { DateRange } from '../time/calendarDates';
import type { Violation } from '../violations/violation';

export function findShorteningViolation(current: DateRange, next: DateRange): Violation | null {
  if (next.endDate < next.startDate) return { code: 'leave_end_before_start', params: {} };
  const isWithin = current.startDate <= next.startDate && next.endDate <= current.endDate;
  const isEqual = current.startDate === next.startDate && current.endDate === next.endDate;
  if (isWithin && !isEqual) return null;
  const { startDate, endDate } = current;
  return { code: 'leave_not_shorter', params: { startDate, endDate } };
}
