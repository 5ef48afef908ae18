import type { addHolidaysContract } from '@larkshift/domain/holidays/contracts';
import type { Holiday } from '@larkshift/domain/holidays/holiday';
import { isDateCovered } from '@larkshift/domain/holidays/isDateCovered';
import { getEnclosingRange } from '@larkshift/domain/time/calendarDates';
import type { z } from 'zod';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { prepareShiftRemoval } from '../shifts/prepareShiftRemoval';
import { assertMonthsOpen } from '../timesheets/closedMonths';
import { loadHolidayScope } from './loadHolidayScope';
import { prepareHolidayRecount } from './prepareHolidayRecount';

/** Skips each date that is already a holiday, so a retry or a second import adds nothing. */
export function handleAddHolidays(
  context: CallerContext,
  { centerId, holidays: entries, removeShifts }: z.output<typeof addHolidaysContract.input>,
): Promise<{ addedCount: number }> {
  const { companyId } = context.caller;
  const collection = getCollection(context.db, 'holidays');
  const range = getEnclosingRange(entries.map(({ date }) => date));

  return context.db.runTransaction(async (transaction) => {
    const scope = await loadHolidayScope(context, transaction, { centerId, range });
    const newHolidays: Holiday[] = [];
    for (const entry of entries) {
      if (isDateCovered([...scope.storedHolidays, ...newHolidays], entry.date, centerId)) continue;
      newHolidays.push({ id: collection.doc().id, companyId, centerId, ...entry });
    }
    if (newHolidays.length === 0) return { addedCount: 0 };

    const changedDates = newHolidays.map(({ date }) => date);
    await assertMonthsOpen(context, transaction, { companyId, dates: changedDates });
    const holidays = [...scope.storedHolidays, ...newHolidays];
    const relatedWrites = await Promise.all([
      prepareHolidayRecount(context, transaction, { changedHolidays: newHolidays, holidays }),
      prepareShiftRemoval(context, transaction, {
        holidays: removeShifts ? newHolidays : [],
        centerId,
      }),
    ]);

    for (const holiday of newHolidays) {
      transaction.create(collection.doc(holiday.id), holiday);
      appendAuditEntry(context, transaction, {
        action: 'holiday_added',
        subjectName: holiday.name,
        after: { date: holiday.date, ...scope.centerValues },
      });
    }
    for (const performWrites of relatedWrites) performWrites();
    return { addedCount: newHolidays.length };
  });
}
