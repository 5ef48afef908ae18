import type { DaySummary, MonthSummary } from '@larkshift/domain/history/monthSummary';
import { LEAVE_CATEGORIES } from '@larkshift/domain/requests/employeeRequest';
import type { TFunction } from 'i18next';

export function describeDayLeave(t: TFunction, day: DaySummary): string[] {
  return day.leave.map(({ category, days }) => {
    const label = t(`common.categories.${category}`);
    return days < 1 ? t('history.halfDay', { category: label }) : label;
  });
}

export function describeMonthLeave(t: TFunction, { totals }: MonthSummary): string[] {
  return LEAVE_CATEGORIES.filter((category) => totals.leaveDays[category] > 0).map((category) => {
    const dayCount = t('common.dayCount', { count: totals.leaveDays[category] });
    return `${t(`common.categories.${category}`)}: ${dayCount}`;
  });
}
