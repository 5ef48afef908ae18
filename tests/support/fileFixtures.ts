import { randomBytes } from 'node:crypto';

import { PDFDocument } from 'pdf-lib';

import { createCallerContext } from '../../dev/fixtures/context';
import { handleUploadDocument } from '../../functions/src/documents/handleUploadDocument';
import { addFileStore } from '../../functions/src/files/addFileStore';
import { readRecord } from './serverRecords';

export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Returns a PDF signature followed by random bytes. A viewer reports it as damaged. */
export function createRandomPdfContent(sizeBytes = 64) {
  return Buffer.concat([Buffer.from('%PDF-'), randomBytes(sizeBytes - 5)]);
}

/** Returns a valid PDF with unique content, in the shape that the fake picker takes. */
export async function createPdfFile(name = 'document.pdf', pageCount = 1) {
  const document = await PDFDocument.create();
  document.setSubject(randomBytes(8).toString('hex'));
  for (let index = 0; index < pageCount; index++) document.addPage();
  return { name, mimeType: 'application/pdf', base64: await document.saveAsBase64() };
}

/** Uploads to the shipped store, and returns the document record. */
export async function uploadTestDocument(hr, employee, overrides = {}) {
  const { documentId } = await handleUploadDocument(addFileStore(createCallerContext(hr)), {
    employeeId: employee.id,
    type: 'payslip',
    title: 'May payslip',
    period: '2026-05',
    base64: (await createPdfFile()).base64,
    ...overrides,
  });
  return readRecord('documents', documentId);
}
