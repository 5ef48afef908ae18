import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallerContext } from '../core/context';
import { getPeriodReference } from './monthQueries';

/** The stored timesheets are kept as a record of the close, but nothing reads them again. */
export function handleReopenMonth(
  context: CallerContext,
  { month, reason }: { month: string; reason: string },
): Promise<null> {
  const reference = getPeriodReference(context, month);
  return context.db.runTransaction(async (transaction) => {
    const period = (await transaction.get(reference)).data();
    if (!period || period.status === 'open') return null;

    const { id, companyId } = period;
    transaction.set(reference, { id, companyId, month, status: 'open' });
    appendAuditEntry(context, transaction, {
      action: 'month_reopened',
      subjectName: '',
      after: { month },
      reason,
    });
    return null;
  });
}
