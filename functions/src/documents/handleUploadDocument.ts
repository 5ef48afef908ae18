import { createHash } from 'node:crypto';

import type { DocumentDraft, uploadDocumentContract } from '@larkshift/domain/documents/contracts';
import { buildDocumentSearchText } from '@larkshift/domain/documents/documentSearch';
import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { z } from 'zod';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import { loadCompany, loadCompanyRecord } from '../core/loadRecords';
import { deleteUnreferencedUploads } from '../files/deleteUnreferencedUploads';
import { detectFileType } from '../files/detectFileType';
import type { FileContext } from '../files/fileStore';
import { getDocumentNotificationId } from './getDocumentNotificationId';

const DOCUMENT_ID_LENGTH = 32;

/** Derived from the content, so a repeat adds nothing, even after a restart or on another phone. */
function deriveDocumentId({ employeeId, type, period }: DocumentDraft, content: Buffer): string {
  const hash = createHash('sha256').update(`${employeeId}/${type}/${period}/`).update(content);
  return hash.digest('hex').slice(0, DOCUMENT_ID_LENGTH);
}

async function loadCurrentMonth(context: FileContext): Promise<string> {
  const { timezone } = await loadCompany(context, context.caller.companyId);
  return getDateMonth(getLocalDate(context.now, timezone));
}

/** Returns false when a concurrent call created the document first. */
function createDocument(context: FileContext, document: EmployeeDocument): Promise<boolean> {
  const { id, companyId, employeeId, title } = document;
  const reference = getCollection(context.db, 'documents').doc(id);
  return context.db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return false;
    transaction.create(reference, document);
    context.pushSender.send(transaction, {
      id: getDocumentNotificationId(document),
      companyId,
      employeeId,
      content: { type: 'document_added', documentId: id, title },
      createdAt: context.now,
    });
    appendAuditEntry(context, transaction, {
      action: 'document_uploaded',
      subjectName: document.employeeName,
      after: { documentType: document.type, title, month: document.period },
    });
    return true;
  });
}

export async function handleUploadDocument(
  context: FileContext,
  { base64, ...draft }: z.output<typeof uploadDocumentContract.input>,
): Promise<z.input<typeof uploadDocumentContract.output>> {
  const { db, caller, now, fileStore } = context;
  const employee = await loadCompanyRecord(context, 'employees', draft.employeeId);
  const content = Buffer.from(base64, 'base64');
  const mimeType = detectFileType(content);
  const documentId = deriveDocumentId(draft, content);
  if ((await getCollection(db, 'documents').doc(documentId).get()).exists) {
    return { documentId, isNew: false };
  }

  await deleteUnreferencedUploads(context);
  const upload = { uploadedBy: caller.id, uploadedAt: now };
  const fileUrl = await fileStore.put({ ...upload, content, usage: 'document' });
  const isNew = await createDocument(context, {
    ...draft,
    ...upload,
    id: documentId,
    companyId: caller.companyId,
    employeeName: employee.fullName,
    fileUrl,
    mimeType,
    sizeBytes: content.length,
    searchText: buildDocumentSearchText(draft, draft.period ?? (await loadCurrentMonth(context))),
    openedAt: null,
  });
  if (isNew) await fileStore.setTemporary(fileUrl, false);
  else await fileStore.delete(fileUrl);
  return { documentId, isNew };
}
