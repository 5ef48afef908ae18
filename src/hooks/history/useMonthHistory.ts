import type { Employee } from '@larkshift/domain/employees/employee';
import { buildMonthCalendar, getWorkDayRange } from '@larkshift/domain/history/buildMonthContext';
import type { MonthSummary } from '@larkshift/domain/history/monthSummary';
import { summarizeMonth } from '@larkshift/domain/history/summarizeMonth';
import { filterHolidaysByEmployee } from '@larkshift/domain/holidays/filterHolidaysByEmployee';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { getDateMonth, getDateYear, getMonthRange } from '@larkshift/domain/time/calendarDates';
import type { Timesheet } from '@larkshift/domain/timesheets/timesheet';
import { useMemo } from 'react';

import { buildCorrectionsQuery, buildWorkDaysQuery } from '@/services/history.service';

import { useHolidays } from '../company/useCompanyRecords';
import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useDeferredResult } from '../queries/useDeferredResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useLeaveRequests } from '../requests/useLeaveRequests';
import { useSession } from '../session/useSession';
import { useShifts } from '../shifts/useShifts';
import { useNow, useToday } from '../time/useCurrentTime';
import { useClosedTimesheet } from '../timesheets/useClosedTimesheet';

export interface MonthHistory {
  summary: MonthSummary;
  /** The stored month that `summary` comes from. Null while the month is open. */
  timesheet: Timesheet | null;
  /** The month's corrections of every status, oldest first. */
  corrections: EmployeeRequest[];
}

/** The user's own current month is saved on the phone. */
export function useMonthHistory(employee: Employee, month: string): QueryResult<MonthHistory> {
  const session = useSession();
  const { timezone } = session.company;
  const now = useNow();
  const isCurrentMonth = getDateMonth(useToday()) === month;
  const savedAs = isCurrentMonth && session.employee.id === employee.id ? 'history' : undefined;
  const range = getMonthRange(month);

  const closedTimesheet = useClosedTimesheet(employee, month);
  const records = combineQueryResults({
    // The current month cannot be closed, so it does not wait for a status that is never saved.
    timesheet: isCurrentMonth
      ? { ...closedTimesheet, status: 'ready', data: null }
      : closedTimesheet,
    workDays: useLiveQuery({ ...buildWorkDaysQuery(employee, getWorkDayRange(month)), savedAs }),
    corrections: useLiveQuery({ ...buildCorrectionsQuery(employee, range), savedAs }),
    shifts: useShifts(employee, range),
    leave: useLeaveRequests(employee, range),
    holidays: useHolidays(getDateYear(range.startDate)),
  });

  const result = useDeferredResult(records);
  const hasData = result.data !== undefined;
  // Slow to build, so it waits for the data and does not follow `now`.
  const calendar = useMemo(
    () => (hasData ? buildMonthCalendar(month, timezone) : null),
    [hasData, month, timezone],
  );
  if (!calendar) return { ...result, data: undefined };

  return mapQueryResult(
    result,
    ({ timesheet, workDays, corrections, shifts, leave, holidays }) => ({
      timesheet,
      corrections: corrections
        .filter((request) => getDateMonth(request.startDate) === month)
        .sort((first, second) => first.createdAt - second.createdAt),
      summary:
        timesheet?.summary ??
        summarizeMonth(
          { ...calendar, now },
          {
            workDays,
            shifts,
            requests: [...leave, ...corrections],
            holidays: filterHolidaysByEmployee(holidays, employee),
          },
        ),
    }),
  );
}
