import type { Employee } from '@larkshift/domain/employees/employee';
import type { ScheduleRecords } from '@larkshift/domain/shifts/scheduleDay';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { getDateYear, getYearRange } from '@larkshift/domain/time/calendarDates';

import { useHolidays } from '../company/useCompanyRecords';
import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLeaveRequests } from '../requests/useLeaveRequests';
import { useToday } from '../time/useCurrentTime';

/** Saved shifts stay readable offline even when this phone has no copy of the leave or holidays. */
function defaultWhenOffline<Item>(result: QueryResult<Item[]>): QueryResult<Item[]> {
  return result.status === 'offline' ? { ...result, status: 'ready', data: [] } : result;
}

/** Adds leave and holidays to `shifts`, for this year, the next, and the year of `shownDate`. */
export function useScheduleRecords(
  employee: Employee,
  shifts: QueryResult<Shift[]>,
  shownDate: string,
): QueryResult<ScheduleRecords> {
  const currentYear = getDateYear(useToday());
  const shownYear = getDateYear(shownDate);
  const isNear = shownYear === currentYear || shownYear === currentYear + 1;
  const [firstYear, lastYear] = isNear
    ? [currentYear, currentYear + 1]
    : [shownYear, shownYear + 1];
  const range = { ...getYearRange(firstYear), endDate: getYearRange(lastYear).endDate };

  const result = combineQueryResults({
    shifts,
    requests: defaultWhenOffline(useLeaveRequests(employee, range)),
    holidays: defaultWhenOffline(useHolidays(firstYear, lastYear)),
  });
  return mapQueryResult(result, (records) => ({
    ...records,
    defaultCenterId: employee.defaultCenterId,
  }));
}
