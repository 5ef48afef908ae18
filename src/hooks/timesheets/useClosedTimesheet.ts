import type { Employee } from '@larkshift/domain/employees/employee';
import { getCompletedCloseId } from '@larkshift/domain/timesheets/payrollPeriod';
import type { Timesheet } from '@larkshift/domain/timesheets/timesheet';

import { buildTimesheetQuery } from '@/services/timesheets.service';

import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { usePayrollPeriod } from './usePayrollPeriod';

/** Null unless the month is closed and the employee was part of it. */
export function useClosedTimesheet(
  employee: Pick<Employee, 'id' | 'companyId'>,
  month: string,
): QueryResult<Timesheet | null> {
  const period = usePayrollPeriod(month);
  const closeId = getCompletedCloseId(period.data);
  const timesheets = useLiveQuery(closeId ? buildTimesheetQuery(employee, closeId) : null);
  return mapQueryResult(
    combineQueryResults({ period, timesheets }),
    ({ timesheets: [timesheet] }) => timesheet ?? null,
  );
}
