import { countDaysBetween, getDateMonth } from '../time/calendarDates';
import type { Violation } from '../violations/violation';
import { countLeaveDays } from './countLeaveDays';
import { haveCommonDate } from './dateRanges';
import { estimateLeave, type LeaveEstimate } from './estimateLeave';
import type { LeaveRecords } from './leaveRecords';
import type { LeaveDraft } from './recountLeave';
import { getWorkCalendar, type WorkCalendar } from './workCalendar';

const MAX_LEAVE_SPAN_DAYS = 366;

/** Needs no records. Call it before loading any, because it bounds the range. */
export function findLeaveRangeViolation({
  startDate,
  endDate,
  halfDay,
}: LeaveDraft): Violation | null {
  if (endDate < startDate) return { code: 'leave_end_before_start', params: {} };
  if (halfDay && startDate !== endDate) return { code: 'half_day_spans_dates', params: {} };
  if (countDaysBetween(startDate, endDate) >= MAX_LEAVE_SPAN_DAYS) {
    return { code: 'leave_too_long', params: { maxDays: MAX_LEAVE_SPAN_DAYS } };
  }
  return null;
}

function findClosedMonthViolation(closedMonths: string[], leave: LeaveDraft): Violation | null {
  const month = closedMonths.find(
    (closedMonth) =>
      getDateMonth(leave.startDate) <= closedMonth && closedMonth <= getDateMonth(leave.endDate),
  );
  return month ? { code: 'month_closed', params: { month } } : null;
}

function findWorkingDayViolation(calendar: WorkCalendar, leave: LeaveDraft): Violation | null {
  const needsWorkingDay = leave.category === 'vacation' || leave.halfDay;
  return needsWorkingDay && countLeaveDays({ ...leave, ...calendar }) === 0
    ? { code: 'no_working_days', params: {} }
    : null;
}

function findOverlapViolation({ requests }: LeaveRecords, leave: LeaveDraft): Violation | null {
  if (leave.category === 'sick') return null;
  const overlappingLeave = requests
    .filter(({ category }) => category === 'vacation' || category === 'absence')
    .find((request) => haveCommonDate(request, leave));
  if (!overlappingLeave) return null;
  const { startDate } = overlappingLeave.startDate > leave.startDate ? overlappingLeave : leave;
  return { code: 'leave_overlap', params: { date: startDate } };
}

function findBalanceViolation({ charges }: LeaveEstimate): Violation | null {
  const charge = charges.find(({ days, availableDays }) => days > availableDays);
  if (!charge) return null;
  const availableDays = Math.max(0, charge.availableDays);
  return { code: 'insufficient_balance', params: { ...charge, availableDays } };
}

/** The form and the server both call this. `leave` must not be among `records.requests`. */
export function findLeaveViolation(
  records: LeaveRecords & { closedMonths: string[] },
  leave: LeaveDraft,
  calendar: WorkCalendar = getWorkCalendar(records),
): Violation | null {
  return (
    findLeaveRangeViolation(leave) ??
    findClosedMonthViolation(records.closedMonths, leave) ??
    findWorkingDayViolation(calendar, leave) ??
    findOverlapViolation(records, leave) ??
    findBalanceViolation(estimateLeave(records, leave, calendar))
  );
}
