import type { DaySummary, MonthSummary } from '@larkshift/domain/history/monthSummary';
import { type EmployeeRequest, LEAVE_CATEGORIES } from '@larkshift/domain/requests/employeeRequest';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { TFunction } from 'i18next';

export function describeDayLeave(t: TFunction, day: DaySummary): string[] {
  return day.leave.map(({ category, days }) => {
    const label = t(`common.categories.${category}`);
    return days < 1 ? t('history.halfDay', { category: label }) : label;
  });
}

export function describeMonthLeave(t: TFunction, { totals }: MonthSummary): string[] {
  return LEAVE_CATEGORIES.filter((category) => totals.leaveDays[category] > 0).map(
    (category) =>
      `${t(`common.categories.${category}`)}: ${t('common.dayCount', { count: totals.leaveDays[category] })}`,
  );
}

/** Returns who filed and who decided a correction, and when. */
export function describeCorrectionTrail(
  t: TFunction,
  { status, filedByName, decidedByName, decidedAt }: EmployeeRequest,
  { timezone, formatTime }: { timezone: string; formatTime: (at: number) => string },
): string[] {
  const lines = filedByName ? [t('history.day.filedBy', { name: filedByName })] : [];
  if (!decidedByName || !decidedAt) return lines;
  const decision = t(status === 'approved' ? 'history.day.approvedBy' : 'history.day.declinedBy', {
    name: decidedByName,
    date: getLocalDate(decidedAt, timezone),
    time: formatTime(decidedAt),
  });
  return [...lines, decision];
}
