import { getWorkDayRange } from '@larkshift/domain/history/buildMonthContext';
import type { MonthRecords } from '@larkshift/domain/history/summarizeDay';
import { filterHolidaysByEmployee } from '@larkshift/domain/holidays/filterHolidaysByEmployee';
import type { Employee } from '@larkshift/domain/employees/employee';
import { groupByEmployee } from '@larkshift/domain/records/groupByEmployee';
import { getMonthRange } from '@larkshift/domain/time/calendarDates';
import type { Firestore } from 'firebase-admin/firestore';

import { buildDateRangeQuery, buildMonthRequestsQuery, loadScheduledShifts } from './monthQueries';
import { loadScopedRecords, type TimesheetScope } from './timesheetScope';

/** Reads the scope's month, and returns a function that selects one employee's part of it. */
export async function loadMonthRecords(
  db: Firestore,
  scope: TimesheetScope,
  month: string,
): Promise<(employee: Employee) => MonthRecords> {
  const monthRange = getMonthRange(month);
  const [workDays, shifts, approvedRequests, pendingRequests, holidays] = await Promise.all([
    loadScopedRecords(buildDateRangeQuery(db, 'workDays', getWorkDayRange(month)), scope),
    loadScheduledShifts(db, scope, monthRange),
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
