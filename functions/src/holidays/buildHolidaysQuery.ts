import type { Holiday } from '@larkshift/domain/holidays/holiday';
import type { DateRange } from '@larkshift/domain/time/calendarDates';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';

/** Selects the holidays of the company and of all its centers. */
export function buildHolidaysQuery(
  db: Firestore,
  companyId: string,
  { startDate, endDate }: DateRange,
): Query<Holiday> {
  return getCollection(db, 'holidays')
    .where('companyId', '==', companyId)
    .where('date', '>=', startDate)
    .where('date', '<=', endDate);
}
