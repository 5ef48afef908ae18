import { getWorkDayRange } from '@larkshift/domain/history/buildMonthContext';
import type { MonthRecords } from '@larkshift/domain/history/summarizeDay';
import { filterHolidaysByEmployee } from '@larkshift/domain/holidays/filterHolidaysByEmployee';
import type { Employee } from '@larkshift/domain/employees/employee';
import { groupByEmployee } from '@larkshift/domain/records/groupByEmployee';
import { type DateRange, getMonthRange, listDates } from '@larkshift/domain/time/calendarDates';
import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { buildDateRangeQuery, buildMonthRequestsQuery, loadScheduledShifts } from './monthQueries';
import { loadScopedRecords, type TimesheetScope } from './timesheetScope';

const DATES_PER_COMPANY_QUERY = 7;
const QUERY_CONCURRENCY = 2;

/** A raw snapshot is many times the size of its records, so a company is read a week at a time. */
async function loadInPages<Model>(
  scope: TimesheetScope,
  range: DateRange,
  loadPage: (pageRange: DateRange) => Promise<Model[]>,
): Promise<Model[]> {
  if (scope.employeeIds) return loadPage(range);
  const pageRanges = listDates(range).flatMap((startDate, index, dates) =>
    index % DATES_PER_COMPANY_QUERY === 0
      ? { startDate, endDate: dates[index + DATES_PER_COMPANY_QUERY - 1] ?? range.endDate }
      : [],
  );
  return (await pMap(pageRanges, loadPage, { concurrency: QUERY_CONCURRENCY })).flat();
}

/** Reads the scope's month, and returns a function that selects one employee's part of it. */
export async function loadMonthRecords(
  db: Firestore,
  scope: TimesheetScope,
  month: string,
): Promise<(employee: Employee) => MonthRecords> {
  const monthRange = getMonthRange(month);
  const [workDays, shifts, approvedRequests, pendingRequests, holidays] = await Promise.all([
    loadInPages(scope, getWorkDayRange(month), (range) =>
      loadScopedRecords(buildDateRangeQuery(db, 'workDays', range), scope),
    ),
    loadInPages(scope, monthRange, (range) => loadScheduledShifts(db, scope, range)),
    loadScopedRecords(buildMonthRequestsQuery(db, month, 'approved'), scope),
    loadScopedRecords(buildMonthRequestsQuery(db, month, 'pending'), scope),
    loadScopedRecords(buildDateRangeQuery(db, 'holidays', monthRange), {
      ...scope,
      employeeIds: null,
    }),
  ]);

  const workDaysByEmployee = groupByEmployee(workDays);
  const shiftsByEmployee = groupByEmployee(shifts);
  const requestsByEmployee = groupByEmployee([...approvedRequests, ...pendingRequests]);
  return (employee) => ({
    workDays: workDaysByEmployee.get(employee.id) ?? [],
    shifts: shiftsByEmployee.get(employee.id) ?? [],
    requests: requestsByEmployee.get(employee.id) ?? [],
    holidays: filterHolidaysByEmployee(holidays, employee),
  });
}
