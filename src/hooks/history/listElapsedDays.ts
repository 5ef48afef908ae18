import type { DaySummary, MonthSummary } from '@larkshift/domain/history/monthSummary';

/** Includes a later date that has a session: a clock-in before midnight can belong to it. */
export function listElapsedDays({ days }: MonthSummary, today: string): DaySummary[] {
  return days.filter((day) => day.date <= today || day.sessionCount > 0);
}
