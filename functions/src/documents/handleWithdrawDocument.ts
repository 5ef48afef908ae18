import type { withdrawDocumentContract } from '@larkshift/domain/documents/contracts';
import type { z } from 'zod';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import { loadCompanyRecord } from '../core/loadRecords';
import type { FileContext } from '../files/fileStore';
import { getDocumentNotificationId } from './getDocumentNotificationId';

/** Deletes the document, its notification and its file. The audit entry is all that remains. */
export async function handleWithdrawDocument(
  context: FileContext,
  { documentId }: z.output<typeof withdrawDocumentContract.input>,
): Promise<null> {
  const { db, fileStore } = context;
  const { fileUrl } = await loadCompanyRecord(context, 'documents', documentId);
  // If this call is interrupted after the commit, the cleanup deletes the temporary file.
  await fileStore.setTemporary(fileUrl, true);

  const document = await db.runTransaction(async (transaction) => {
    const record = await loadCompanyRecord(context, 'documents', documentId, transaction);
    const notificationId = getDocumentNotificationId(record);
    transaction.delete(getCollection(db, 'documents').doc(documentId));
    transaction.delete(getCollection(db, 'notifications').doc(notificationId));
    appendAuditEntry(context, transaction, {
      action: 'document_withdrawn',
      subjectName: record.employeeName,
      before: { documentType: record.type, title: record.title, month: record.period },
    });
    return record;
  });
  await fileStore.delete(document.fileUrl);
  return null;
}
