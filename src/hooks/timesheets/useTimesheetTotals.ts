import {
  getTimesheetTotalsContract,
  type TimesheetTotals,
} from '@larkshift/domain/timesheets/contracts';

import { callFunction } from '@/services/callFunction';

import type { QueryResult } from '../queries/queryResult';
import { useFetchedQuery } from '../queries/useFetchedQuery';

/** closeId is part of the cache key, so that closing or reopening never shows earlier totals. */
export function useTimesheetTotals(
  month: string,
  closeId: string | null,
): QueryResult<TimesheetTotals> {
  return useFetchedQuery(['timesheetTotals', month, closeId], (backend) =>
    callFunction(backend, getTimesheetTotalsContract, { month }),
  );
}
