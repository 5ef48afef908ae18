import {
  type CloseBlockerList,
  getTimesheetTotalsContract,
  type TimesheetRow,
  type TimesheetTotals,
} from '@larkshift/domain/timesheets/contracts';
import {
  getCompletedCloseId,
  type PayrollPeriod,
} from '@larkshift/domain/timesheets/payrollPeriod';

import { callFunction } from '@/services/callFunction';

import type { QueryResult } from '../queries/queryResult';
import { useFetchedQuery } from '../queries/useFetchedQuery';
import type { PagedQueryResult } from '../queries/usePagedQuery';
import { useCloseBlockers } from './useCloseBlockers';
import { usePayrollPeriod } from './usePayrollPeriod';
import { useTimesheetRows } from './useTimesheetRows';

export interface MonthTimesheets {
  month: string;
  period: QueryResult<PayrollPeriod>;
  blockerList: QueryResult<CloseBlockerList>;
  totals: QueryResult<TimesheetTotals>;
  /** The only result that searchText filters. */
  rows: PagedQueryResult<TimesheetRow>;
}

export function useMonthTimesheets(month: string, searchText: string): MonthTimesheets {
  const period = usePayrollPeriod(month);
  // closeId is part of the cache keys, so that closing or reopening never shows earlier figures.
  const closeId = getCompletedCloseId(period.data);
  const blockerList = useCloseBlockers(month);
  const totals = useFetchedQuery(['timesheetTotals', month, closeId], (backend) =>
    callFunction(backend, getTimesheetTotalsContract, { month }),
  );
  const rows = useTimesheetRows(month, closeId, searchText);
  return { month, period, blockerList, totals, rows };
}
