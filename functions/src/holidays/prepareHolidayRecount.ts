import type { Holiday } from '@larkshift/domain/holidays/holiday';
import { isActiveLeave } from '@larkshift/domain/requests/employeeRequest';
import { type DateRange, isDateInRange } from '@larkshift/domain/time/calendarDates';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { prepareLeaveRecount } from '../requests/prepareLeaveRecount';

const RECOUNT_CONCURRENCY = 20;

interface HolidayChange {
  centerId: string | null;
  changedDates: string[];
  /** Covers every changed date. */
  range: DateRange;
  /** All of the company's holidays in `range`, after the change. */
  holidays: Holiday[];
}

/** Only reads; the returned function writes the recounted leave and notifies its owners. */
export async function prepareHolidayRecount(
  context: CallerContext,
  transaction: Transaction,
  { centerId, changedDates, range, holidays }: HolidayChange,
): Promise<() => void> {
  const requestsQuery = getCollection(context.db, 'requests')
    .where('companyId', '==', context.caller.companyId)
    .where('endDate', '>=', range.startDate)
    .where('startDate', '<=', range.endDate);
  const employeeIds = listRecords(await transaction.get(requestsQuery))
    .filter((request) => isActiveLeave(request))
    .filter((request) => changedDates.some((date) => isDateInRange(date, request)))
    .map((request) => request.employeeId);

  const recounts = await pMap(
    new Set(employeeIds),
    async (employeeId) => {
      const employee = await loadCompanyRecord(context, 'employees', employeeId, transaction);
      if (centerId !== null && employee.defaultCenterId !== centerId) return null;
      return prepareLeaveRecount(context, transaction, {
        employee,
        ...range,
        onlyDates: changedDates,
        holidays,
      });
    },
    { concurrency: RECOUNT_CONCURRENCY },
  );
  return () => recounts.forEach((writeRecount) => writeRecount?.());
}
