import type { MonthContext } from './buildMonthContext';
import type { DaySummary, MonthSummary } from './monthSummary';
import { type MonthRecords, summarizeDay } from './summarizeDay';

function hasContent(day: DaySummary): boolean {
  return (
    day.sessionCount > 0 ||
    day.scheduledMinutes > 0 ||
    day.leave.length > 0 ||
    day.holidayName !== null ||
    day.flags.length > 0
  );
}

function calculateTotals(days: DaySummary[]): MonthSummary['totals'] {
  const sumField = (field: keyof DaySummary & `${string}Minutes`): number =>
    days.reduce((total, day) => total + day[field], 0);
  const leaveDays = { vacation: 0, absence: 0, sick: 0, training: 0 };
  for (const leave of days.flatMap((day) => day.leave)) leaveDays[leave.category] += leave.days;

  return {
    workedMinutes: sumField('workedMinutes'),
    breakMinutes: sumField('breakMinutes'),
    scheduledMinutes: sumField('scheduledMinutes'),
    scheduledToDateMinutes: sumField('scheduledToDateMinutes'),
    differenceMinutes: sumField('workedMinutes') - sumField('scheduledToDateMinutes'),
    nightMinutes: sumField('nightMinutes'),
    holidayMinutes: sumField('holidayMinutes'),
    leaveDays,
  };
}

/**
 * The one calculation behind History, the statement, Timesheets and the payroll export. Each total
 * is the sum of the days' whole minutes, so it always equals the sum of the displayed rows.
 */
export function summarizeMonth(context: MonthContext, records: MonthRecords): MonthSummary {
  const days = context.dates.map((date) => summarizeDay(context, records, date)).filter(hasContent);
  return { month: context.month, timezone: context.timezone, days, totals: calculateTotals(days) };
}
