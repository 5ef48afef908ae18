import type { AuditValues } from '@larkshift/domain/audit/auditEntry';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { getShiftDetails } from '@larkshift/domain/shifts/shiftDetails';
import { getEnclosingRange } from '@larkshift/domain/time/calendarDates';

/** The number and the dates of `shifts`, which must not be empty, for an audit entry. */
export function describeShiftDates(shifts: Shift[]): AuditValues {
  const { startDate, endDate } = getEnclosingRange(shifts.map(({ date }) => date));
  const dates = startDate === endDate ? { date: startDate } : { startDate, endDate };
  return { shiftCount: shifts.length, ...dates };
}

export function describeShiftDetails(
  shift: Shift,
  centerName: string,
  timezone: string,
): AuditValues {
  const { startTime, endTime, theoreticalMinutes, note } = getShiftDetails(shift, timezone);
  const timeRange = `${startTime}–${endTime}`;
  return { timeRange, theoreticalMinutes, centerName, ...(note && { note }) };
}
