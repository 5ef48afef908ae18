import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { DateRange } from '@larkshift/domain/time/calendarDates';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';

/** Selects the company's requests that have at least one date in the range. */
export function buildRequestsInRangeQuery(
  db: Firestore,
  companyId: string,
  { startDate, endDate }: DateRange,
): Query<EmployeeRequest> {
  return getCollection(db, 'requests')
    .where('companyId', '==', companyId)
    .where('endDate', '>=', startDate)
    .where('startDate', '<=', endDate);
}
