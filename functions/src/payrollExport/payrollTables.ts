import { DAY_FLAGS, type MonthSummary } from '@larkshift/domain/history/monthSummary';
import { LEAVE_CATEGORIES, type LeaveCategory } from '@larkshift/domain/requests/employeeRequest';
import { MINUTE_MS } from '@larkshift/domain/time/durations';
import { toWallClock } from '@larkshift/domain/time/wallClock';
import type { TimesheetContent } from '@larkshift/domain/timesheets/timesheet';
import { toDecimalHours } from '@larkshift/domain/timesheets/toDecimalHours';

import type { PayrollCode, PayrollColumnKey } from './payrollLabels';

/** Codes are written as they are in a CSV, and translated in a workbook. */
export type PayrollValue = string | number | null | PayrollCode[];

export interface PayrollTable {
  columnKeys: PayrollColumnKey[];
  rows: Partial<Record<PayrollColumnKey, PayrollValue>>[];
}

type PayrollRow = PayrollTable['rows'][number];
type MinuteTotals = Omit<MonthSummary['totals'], 'differenceMinutes' | 'leaveDays'>;

export const LIST_SEPARATOR = ' | ';

const PERSON_COLUMN_KEYS = ['employee_no', 'name', 'department'] as const;
const FIGURE_COLUMN_KEYS = [
  'worked_minutes',
  'worked_hours',
  'break_minutes',
  'scheduled_minutes',
  'scheduled_hours',
  'difference_minutes',
  'night_minutes',
  'holiday_minutes',
  ...LEAVE_CATEGORIES.map((category) => `${category}_days` as const),
  'flags',
] as const;

function buildSharedCells(
  { employeeNo, fullName, department }: TimesheetContent,
  minutes: MinuteTotals,
  countLeaveDays: (category: LeaveCategory) => number,
): PayrollRow {
  return {
    employee_no: employeeNo,
    name: fullName,
    department,
    worked_minutes: minutes.workedMinutes,
    worked_hours: toDecimalHours(minutes.workedMinutes),
    break_minutes: minutes.breakMinutes,
    scheduled_minutes: minutes.scheduledMinutes,
    scheduled_hours: toDecimalHours(minutes.scheduledMinutes),
    difference_minutes: minutes.workedMinutes - minutes.scheduledToDateMinutes,
    night_minutes: minutes.nightMinutes,
    holiday_minutes: minutes.holidayMinutes,
    vacation_days: countLeaveDays('vacation'),
    absence_days: countLeaveDays('absence'),
    sick_days: countLeaveDays('sick'),
    training_days: countLeaveDays('training'),
  };
}

export function buildSummaryTable(
  timesheets: TimesheetContent[],
  monthStatus: 'open' | 'closed',
): PayrollTable {
  const rows = timesheets.map((timesheet): PayrollRow => {
    const { month, days, totals } = timesheet.summary;
    return {
      ...buildSharedCells(timesheet, totals, (category) => totals.leaveDays[category]),
      employee_status: [timesheet.active ? 'active' : 'left'],
      month,
      month_status: [monthStatus],
      flags: DAY_FLAGS.filter((flag) => days.some(({ flags }) => flags.includes(flag))),
    };
  });
  const statusKeys = ['employee_status', 'month', 'month_status'] as const;
  return { columnKeys: [...PERSON_COLUMN_KEYS, ...statusKeys, ...FIGURE_COLUMN_KEYS], rows };
}

/** A timezone conversion is slow, and many people clock within the same minute. */
function createTimeFormatter(): (at: number | null, timezone: string) => string | null {
  const timesByMinute = new Map<number, string>();
  return (at, timezone) => {
    if (at === null) return null;
    const minute = Math.floor(at / MINUTE_MS);
    const time = timesByMinute.get(minute) ?? toWallClock(at, timezone).time;
    timesByMinute.set(minute, time);
    return time;
  };
}

/** All of `timesheets` must have been calculated in the same timezone. */
export function buildDetailTable(timesheets: TimesheetContent[]): PayrollTable {
  const formatTime = createTimeFormatter();
  const rows = timesheets.flatMap((timesheet) => {
    const { summary, centerNames, activityNames } = timesheet;
    return summary.days.map((day): PayrollRow => ({
      ...buildSharedCells(
        timesheet,
        day,
        (category) => day.leave.find((leave) => leave.category === category)?.days ?? 0,
      ),
      date: day.date,
      start: formatTime(day.start, summary.timezone),
      end: formatTime(day.end, summary.timezone),
      center: day.centerIds.map((id) => centerNames[id]).join(LIST_SEPARATOR),
      activity: day.activityIds.map((id) => activityNames[id]).join(LIST_SEPARATOR),
      holiday: day.holidayName,
      flags: day.flags,
    }));
  });
  const dayKeys = ['date', 'start', 'end', 'center', 'activity', 'holiday'] as const;
  return { columnKeys: [...PERSON_COLUMN_KEYS, ...dayKeys, ...FIGURE_COLUMN_KEYS], rows };
}
