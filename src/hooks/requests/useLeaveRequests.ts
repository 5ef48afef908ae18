import type { Employee } from '@larkshift/domain/employees/employee';
import { expandToWholeYears, haveCommonDate } from '@larkshift/domain/requests/dateRanges';
import { type EmployeeRequest, isActiveLeave } from '@larkshift/domain/requests/employeeRequest';
import type { DateRange } from '@larkshift/domain/time/calendarDates';

import { buildRequestsInRangeQuery } from '@/services/requests.service';

import { mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** One person's pending and approved leave with a date in `range`, earliest first. */
export function useLeaveRequests(
  employee: Pick<Employee, 'id' | 'companyId'>,
  range: DateRange,
): QueryResult<EmployeeRequest[]> {
  const isOwn = useSession().employee.id === employee.id;
  // Whole years let every screen and month share one listener and one saved copy.
  const years = expandToWholeYears(range);
  const result = useLiveQuery({
    ...buildRequestsInRangeQuery(employee, years),
    savedAs: isOwn ? `leave ${years.startDate} ${years.endDate}` : undefined,
  });
  return mapQueryResult(result, (requests) =>
    requests
      .filter((request) => isActiveLeave(request) && haveCommonDate(request, range))
      .sort((first, second) => first.startDate.localeCompare(second.startDate)),
  );
}
