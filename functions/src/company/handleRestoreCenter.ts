import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';

export async function handleRestoreCenter(
  context: CallerContext,
  { centerId }: { centerId: string },
): Promise<null> {
  await context.db.runTransaction(async (transaction) => {
    const center = await loadCompanyRecord(context, 'centers', centerId, transaction);
    if (!center.archived) return;
    transaction.update(getCollection(context.db, 'centers').doc(centerId), { archived: false });
    appendAuditEntry(context, transaction, { action: 'center_restored', subjectName: center.name });
  });
  return null;
}
