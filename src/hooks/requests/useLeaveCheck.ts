import type { Employee } from '@larkshift/domain/employees/employee';
import { filterHolidaysByEmployee } from '@larkshift/domain/holidays/filterHolidaysByEmployee';
import type { Holiday } from '@larkshift/domain/holidays/holiday';
import { expandToWholeYears } from '@larkshift/domain/requests/dateRanges';
import { estimateLeave, type LeaveEstimate } from '@larkshift/domain/requests/estimateLeave';
import {
  findLeaveRangeViolation,
  findLeaveViolation,
} from '@larkshift/domain/requests/findLeaveViolation';
import type { LeaveDraft } from '@larkshift/domain/requests/recountLeave';
import { getWorkCalendar, isWorkingDate } from '@larkshift/domain/requests/workCalendar';
import { getDateYear, isDateInRange } from '@larkshift/domain/time/calendarDates';
import type { Violation } from '@larkshift/domain/violations/violation';

import { buildPayrollPeriodsInRangeQuery } from '@/services/requests.service';

import { useHolidays } from '../company/useCompanyRecords';
import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useLeaveBalances } from './useLeaveBalances';
import { useLeaveRequests } from './useLeaveRequests';

export interface LeavePreview extends LeaveEstimate {
  /** The holidays that fall on the employee's working weekdays within the leave. */
  excludedHolidays: Holiday[];
}

interface LeaveCheck {
  violation: Violation | null;
  /** Null when the date range itself is invalid. */
  preview: QueryResult<LeavePreview> | null;
}

/** Applies the server's leave rules to a draft, as far as the records have loaded. */
export function useLeaveCheck(employee: Employee, draft: LeaveDraft): LeaveCheck {
  const rangeViolation = findLeaveRangeViolation(draft);
  const years = expandToWholeYears(rangeViolation ? { ...draft, endDate: draft.startDate } : draft);
  const result = combineQueryResults({
    requests: useLeaveRequests(employee, years),
    balances: useLeaveBalances(employee),
    holidays: useHolidays(getDateYear(years.startDate), getDateYear(years.endDate)),
  });
  const periods = useLiveQuery(buildPayrollPeriodsInRangeQuery(employee.companyId, years)).data;
  if (rangeViolation) return { violation: rangeViolation, preview: null };

  const closedMonths = (periods ?? [])
    .filter(({ status }) => status !== 'open')
    .map(({ month }) => month);
  const weekdayCalendar = getWorkCalendar({ employee, holidays: [] });
  return {
    violation: result.data
      ? findLeaveViolation({ ...result.data, employee, closedMonths }, draft)
      : null,
    preview: mapQueryResult(result, (records) => ({
      ...estimateLeave({ ...records, employee }, draft),
      excludedHolidays: filterHolidaysByEmployee(records.holidays, employee).filter(
        ({ date }) => isDateInRange(date, draft) && isWorkingDate(date, weekdayCalendar),
      ),
    })),
  };
}
