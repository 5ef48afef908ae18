import type { Holiday } from '@larkshift/domain/holidays/holiday';
import type { DateRange } from '@larkshift/domain/time/calendarDates';
import type { Transaction } from 'firebase-admin/firestore';

import { listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { buildHolidaysQuery } from './buildHolidaysQuery';

interface HolidayScope {
  /** The holidays of the company and of all its centers. */
  storedHolidays: Holiday[];
  /** The audit values that name the center. Empty for the whole company. */
  centerValues: { centerName?: string };
}

/** Refuses a `centerId` of another company. */
export async function loadHolidayScope(
  context: CallerContext,
  transaction: Transaction,
  { centerId, range }: { centerId: string | null; range: DateRange },
): Promise<HolidayScope> {
  const center = centerId ? await loadCompanyRecord(context, 'centers', centerId) : null;
  const query = buildHolidaysQuery(context.db, context.caller.companyId, range);
  return {
    storedHolidays: listRecords(await transaction.get(query)),
    centerValues: center ? { centerName: center.name } : {},
  };
}
