import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { assertMonthsOpen } from '../timesheets/closedMonths';
import { loadHolidayScope } from './loadHolidayScope';
import { prepareHolidayRecount } from './prepareHolidayRecount';

export function handleRemoveHoliday(
  context: CallerContext,
  { holidayId }: { holidayId: string },
): Promise<null> {
  return context.db.runTransaction(async (transaction) => {
    const holiday = await loadCompanyRecord(context, 'holidays', holidayId, transaction);
    const { companyId, centerId, date } = holiday;
    await assertMonthsOpen(context, transaction, { companyId, dates: [date] });

    const range = { startDate: date, endDate: date };
    const scope = await loadHolidayScope(context, transaction, { centerId, range });
    const writeRecount = await prepareHolidayRecount(context, transaction, {
      changedHolidays: [holiday],
      holidays: scope.storedHolidays.filter(({ id }) => id !== holidayId),
    });

    transaction.delete(getCollection(context.db, 'holidays').doc(holidayId));
    writeRecount();
    appendAuditEntry(context, transaction, {
      action: 'holiday_removed',
      subjectName: holiday.name,
      before: { date, ...scope.centerValues },
    });
    return null;
  });
}
