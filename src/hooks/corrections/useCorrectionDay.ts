import type { WorkDay } from '@larkshift/domain/clock/workDay';
import { getNeighbourRange } from '@larkshift/domain/corrections/findDayViolation';
import type { Employee } from '@larkshift/domain/employees/employee';
import { getDateMonth } from '@larkshift/domain/time/calendarDates';

import { buildCorrectionsQuery, buildWorkDaysQuery } from '@/services/history.service';

import { type DayEntries, useDayEntries } from '../history/useDayEntries';
import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { usePayrollPeriod } from '../timesheets/usePayrollPeriod';

export interface CorrectionDay extends DayEntries {
  /** Of the date and its neighbours. */
  workDays: WorkDay[];
  hasPendingCorrection: boolean;
  /** The date's corrections, apart from cancelled ones. */
  correctionCount: number;
  isMonthClosed: boolean;
}

/** Everything that the form needs to prefill and check a correction of `date`. */
export function useCorrectionDay(employee: Employee, date: string): QueryResult<CorrectionDay> {
  const result = combineQueryResults({
    entries: useDayEntries(employee, date),
    workDays: useLiveQuery(buildWorkDaysQuery(employee, getNeighbourRange(date))),
    corrections: useLiveQuery(buildCorrectionsQuery(employee, { startDate: date, endDate: date })),
    period: usePayrollPeriod(getDateMonth(date)),
  });
  return mapQueryResult(result, ({ entries, workDays, corrections, period }) => ({
    ...entries,
    workDays,
    hasPendingCorrection: corrections.some((request) => request.status === 'pending'),
    correctionCount: corrections.filter((request) => request.status !== 'cancelled').length,
    isMonthClosed: period.status !== 'open',
  }));
}
