import { listDates } from '../time/calendarDates';
import {
  calculateLeaveBalance,
  sumLeaveDaysInYear,
  sumVacationDays,
} from './calculateLeaveBalance';
import { countLeaveDays, type LeaveCount } from './countLeaveDays';
import { listYears } from './dateRanges';
import type { LeaveRecords } from './leaveRecords';
import { type LeaveDraft, recountLeave } from './recountLeave';
import { getWorkCalendar, type WorkCalendar } from './workCalendar';

export interface LeaveEstimate extends LeaveDraft, LeaveCount {
  days: number;
  /** True when approved sick leave lowers the count. */
  hasSickDates: boolean;
  /** What a vacation takes from each year's balance. Empty for the other categories. */
  charges: { year: number; days: number; availableDays: number }[];
}

/** `leave` must have passed findLeaveRangeViolation and must not be among `records.requests`. */
export function estimateLeave(
  records: LeaveRecords,
  leave: LeaveDraft,
  calendar: WorkCalendar = getWorkCalendar(records),
): LeaveEstimate {
  const uncountedLeave = { ...leave, countedDates: [], halfCountedDates: [] };
  const recount = { dates: listDates(leave), calendar, requests: records.requests };
  const countedLeave = recountLeave(uncountedLeave, recount);
  const chargedYears = leave.category === 'vacation' ? listYears(countedLeave.countedDates) : [];
  const charges = chargedYears.map((year) => {
    // A stored balance lags behind a cancellation, so the booked days come from the requests.
    const { takenDays, pendingDays } = sumVacationDays(records.requests, year);
    const { totalDays } = calculateLeaveBalance({ ...records, year });
    const availableDays = totalDays - takenDays - pendingDays;
    return { year, days: sumLeaveDaysInYear(countedLeave, year), availableDays };
  });
  const workingDays = countLeaveDays({ ...leave, ...calendar });
  return { ...countedLeave, hasSickDates: countedLeave.days < workingDays, charges };
}
