import { filterHolidaysByEmployee } from '@larkshift/domain/holidays/filterHolidaysByEmployee';
import type { Holiday } from '@larkshift/domain/holidays/holiday';
import { isActiveLeave } from '@larkshift/domain/requests/employeeRequest';
import { getEnclosingRange, isDateInRange } from '@larkshift/domain/time/calendarDates';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { buildRequestsInRangeQuery } from '../requests/buildRequestsInRangeQuery';
import { prepareLeaveRecount } from '../requests/prepareLeaveRecount';

const RECOUNT_CONCURRENCY = 20;

interface HolidayChange {
  /** The added or removed holidays. Must not be empty. */
  changedHolidays: Holiday[];
  /** All of the company's holidays on those dates, after the change. */
  holidays: Holiday[];
}

/** Only reads; the returned function writes the recounted leave and notifies its owners. */
export async function prepareHolidayRecount(
  context: CallerContext,
  transaction: Transaction,
  { changedHolidays, holidays }: HolidayChange,
): Promise<() => void> {
  const range = getEnclosingRange(changedHolidays.map(({ date }) => date));
  const requestsQuery = buildRequestsInRangeQuery(context.db, context.caller.companyId, range);
  const employeeIds = listRecords(await transaction.get(requestsQuery))
    .filter((request) => isActiveLeave(request))
    .filter((request) => changedHolidays.some(({ date }) => isDateInRange(date, request)))
    .map((request) => request.employeeId);

  const recounts = await pMap(
    new Set(employeeIds),
    async (employeeId) => {
      const employee = await loadCompanyRecord(context, 'employees', employeeId, transaction);
      const onlyDates = filterHolidaysByEmployee(changedHolidays, employee).map(({ date }) => date);
      if (onlyDates.length === 0) return null;
      return prepareLeaveRecount(context, transaction, { employee, ...range, onlyDates, holidays });
    },
    { concurrency: RECOUNT_CONCURRENCY },
  );
  return () => recounts.forEach((writeRecount) => writeRecount?.());
}
