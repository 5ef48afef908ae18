import { canOpenFile } from '@larkshift/domain/files/canOpenFile';
import type { FileReference, getFileContract } from '@larkshift/domain/files/contracts';
import type { CollectionRecords } from '@larkshift/domain/records/collectionSchemas';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { z } from 'zod';

import { getCollection } from '../core/collections';
import { loadCompanyRecord } from '../core/loadRecords';
import type { FileContext, StoredFile } from './fileStore';

type ReferringRecord = CollectionRecords[FileReference['collectionName']];

function getExpectedUpload(
  record: ReferringRecord,
): Pick<StoredFile, 'usage' | 'uploadedBy'> & { url: string | null } {
  if ('fileUrl' in record) {
    return { url: record.fileUrl, usage: 'document', uploadedBy: record.uploadedBy };
  }
  const authorId = 'senderId' in record ? record.senderId : (record.filedBy ?? record.employeeId);
  return { url: record.attachmentUrl, usage: 'attachment', uploadedBy: authorId };
}

async function markDocumentOpened({ db, now }: FileContext, documentId: string): Promise<void> {
  const reference = getCollection(db, 'documents').doc(documentId);
  await db.runTransaction(async (transaction) => {
    const document = (await transaction.get(reference)).data();
    if (document?.openedAt === null) transaction.update(reference, { openedAt: new Date(now) });
  });
}

/** Every refusal is "not_found", so that it does not reveal whether the record exists. */
export async function handleGetFile(
  context: FileContext,
  { collectionName, recordId }: FileReference,
): Promise<z.input<typeof getFileContract.output>> {
  const { caller, fileStore } = context;
  const record = await loadCompanyRecord(context, collectionName, recordId);
  const { url, usage, uploadedBy } = getExpectedUpload(record);
  const file = url !== null && canOpenFile(caller, record) ? await fileStore.get(url) : null;
  // A client writes attachmentUrl, so the url alone proves nothing about who may read the file.
  if (!file || file.usage !== usage || file.uploadedBy !== uploadedBy) {
    throw new ViolationError('not_found', { collectionName, id: recordId });
  }

  if ('openedAt' in record && record.openedAt === null && record.employeeId === caller.id) {
    await markDocumentOpened(context, record.id);
  }
  return { base64: file.content.toString('base64'), mimeType: file.mimeType };
}
