import type { Center } from '@larkshift/domain/company/center';
import type { Transaction } from 'firebase-admin/firestore';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';

const REFERENCING_FIELDS = [
  ['employees', 'defaultCenterId'],
  ['shifts', 'centerId'],
  ['holidays', 'centerId'],
  ['clockEvents', 'centerId'],
  ['rejectedClockEvents', 'centerId'],
] as const;

async function isCenterInUse(
  { db }: CallerContext,
  transaction: Transaction,
  center: Center,
): Promise<boolean> {
  for (const [collectionName, fieldName] of REFERENCING_FIELDS) {
    const query = db.collection(collectionName).where(fieldName, '==', center.id).limit(1);
    if (!(await transaction.get(query)).empty) return true;
  }
  return false;
}

/** Archives a center that any record refers to, so that history keeps its name. */
export function handleRemoveCenter(
  context: CallerContext,
  { centerId }: { centerId: string },
): Promise<{ outcome: 'archived' | 'deleted' }> {
  const reference = getCollection(context.db, 'centers').doc(centerId);
  return context.db.runTransaction(async (transaction) => {
    const center = await loadCompanyRecord(context, 'centers', centerId, transaction);
    if (center.archived) return { outcome: 'archived' };

    const outcome = (await isCenterInUse(context, transaction, center)) ? 'archived' : 'deleted';
    if (outcome === 'archived') transaction.update(reference, { archived: true });
    else transaction.delete(reference);
    appendAuditEntry(context, transaction, {
      action: `center_${outcome}`,
      subjectName: center.name,
    });
    return { outcome };
  });
}
