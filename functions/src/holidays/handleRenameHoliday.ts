import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { assertMonthsOpen } from '../timesheets/closedMonths';

export function handleRenameHoliday(
  context: CallerContext,
  { holidayId, name }: { holidayId: string; name: string },
): Promise<null> {
  return context.db.runTransaction(async (transaction) => {
    const holiday = await loadCompanyRecord(context, 'holidays', holidayId, transaction);
    if (holiday.name === name) return null;
    const { companyId, date } = holiday;
    await assertMonthsOpen(context, transaction, { companyId, dates: [date] });

    transaction.set(getCollection(context.db, 'holidays').doc(holidayId), { ...holiday, name });
    appendAuditEntry(context, transaction, {
      action: 'holiday_updated',
      subjectName: name,
      before: { name: holiday.name },
      after: { name },
    });
    return null;
  });
}
