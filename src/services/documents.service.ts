import { type DocumentDraft, uploadDocumentContract } from '@larkshift/domain/documents/contracts';
import type { DocumentType } from '@larkshift/domain/documents/employeeDocument';
import type { Employee } from '@larkshift/domain/employees/employee';

import type { Backend } from '@/ports/backend';
import type { LocalFile, LocalFiles } from '@/ports/files';

import { buildScopeFilters } from './buildScopeFilters';
import { callFunction } from './callFunction';
import { readUploadContent } from './files.service';
import type { RecordFilter, RecordQuery } from './recordQuery';

/** The search runs on the phone, so that it is instant and works offline. */
const MAX_OWN_DOCUMENT_COUNT = 2000;
const MAX_PAYSLIP_RECIPIENT_COUNT = 10_000;

export function buildOwnDocumentsQuery(employee: Employee): RecordQuery<'documents'> {
  return {
    collectionName: 'documents',
    filters: buildScopeFilters(employee),
    order: ['uploadedAt', 'desc'],
    limit: MAX_OWN_DOCUMENT_COUNT,
    savedAs: 'own',
  };
}

export function buildDocumentsByUrlQuery(
  employee: Employee,
  fileUrls: string[],
): RecordQuery<'documents'> {
  return {
    collectionName: 'documents',
    filters: [...buildScopeFilters(employee), ['fileUrl', 'in', [...fileUrls].sort()]],
  };
}

export function buildCompanyDocumentsQuery(
  companyId: string,
  { employeeId, type }: { employeeId: string | null; type: DocumentType | null },
): RecordQuery<'documents'> {
  const filters: RecordFilter<'documents'>[] = [['companyId', '==', companyId]];
  if (employeeId) filters.push(['employeeId', '==', employeeId]);
  if (type) filters.push(['type', '==', type]);
  return { collectionName: 'documents', filters, order: ['uploadedAt', 'desc'] };
}

/** Includes deactivated people: a leaver's number must not go unnoticed in a file name. */
export function buildPayslipRecipientsQuery(companyId: string): RecordQuery<'employees'> {
  return {
    collectionName: 'employees',
    filters: [['companyId', '==', companyId]],
    limit: MAX_PAYSLIP_RECIPIENT_COUNT,
  };
}

/** Resolves false when the employee already had the document. */
export async function uploadDocument(
  backend: Backend,
  localFiles: LocalFiles,
  { file, ...draft }: DocumentDraft & { file: LocalFile },
): Promise<boolean> {
  const base64 = await readUploadContent(localFiles, file);
  const { isNew } = await callFunction(backend, uploadDocumentContract, { ...draft, base64 });
  return isNew;
}
