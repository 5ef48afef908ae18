import type { DayFlag } from '../history/monthSummary';
import type { TimesheetRow } from './contracts';
import type { TimesheetContent } from './timesheet';

const REVIEW_FLAGS: DayFlag[] = ['no_entries', 'rejected_events', 'long_day', 'short_rest'];

export function toTimesheetRow(timesheet: TimesheetContent): TimesheetRow {
  const { employeeId, fullName, active, summary } = timesheet;
  const flaggedDays = summary.days.filter(({ flags }) =>
    flags.some((flag) => REVIEW_FLAGS.includes(flag)),
  );
  return {
    employeeId,
    fullName,
    active,
    totals: summary.totals,
    flaggedDayCount: flaggedDays.length,
  };
}
