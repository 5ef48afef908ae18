import { calculateScheduledMinutes } from '@larkshift/domain/history/calculateScheduledMinutes';
import { groupByEmployee } from '@larkshift/domain/records/groupByEmployee';
import { getMonthRange, listDates } from '@larkshift/domain/time/calendarDates';
import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { buildMonthRequestsQuery, loadScheduledShifts } from './monthQueries';
import { loadScopedRecords, type TimesheetScope } from './timesheetScope';

const QUERY_CONCURRENCY = 8;

/** Returns the theoretical minutes that approved leave removes. It reads only leave days' shifts. */
export async function sumLeaveMinutes(
  db: Firestore,
  scope: TimesheetScope,
  month: string,
): Promise<number> {
  const approvedRequests = await loadScopedRecords(
    buildMonthRequestsQuery(db, month, 'approved'),
    scope,
  );

  const sumDateMinutes = async (date: string): Promise<number> => {
    const requestsByEmployee = groupByEmployee(
      approvedRequests.filter(({ countedDates }) => countedDates.includes(date)),
    );
    const dateShifts = await loadScheduledShifts(
      db,
      { ...scope, employeeIds: [...requestsByEmployee.keys()] },
      { startDate: date, endDate: date },
    );
    let leaveMinutes = 0;
    for (const [employeeId, shifts] of groupByEmployee(dateShifts)) {
      const requests = requestsByEmployee.get(employeeId) ?? [];
      leaveMinutes +=
        calculateScheduledMinutes({ date, shifts, requests: [] }) -
        calculateScheduledMinutes({ date, shifts, requests });
    }
    return leaveMinutes;
  };

  const dates = listDates(getMonthRange(month));
  const minutesByDate = await pMap(dates, sumDateMinutes, { concurrency: QUERY_CONCURRENCY });
  return minutesByDate.reduce((total, minutes) => total + minutes, 0);
}
