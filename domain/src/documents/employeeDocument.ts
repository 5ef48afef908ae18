import { z } from 'zod';

import { FILE_MIME_TYPES, fileUrlSchema } from '../files/storedFile';
import {
  employeeRecordSchema,
  idSchema,
  instantSchema,
  monthSchema,
  nameSchema,
} from '../records/fieldSchemas';

export const DOCUMENT_TYPES = ['payslip', 'contract', 'certificate', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const employeeDocumentSchema = employeeRecordSchema.extend({
  employeeName: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  title: nameSchema,
  period: monthSchema.nullable(),
  fileUrl: fileUrlSchema,
  mimeType: z.enum(FILE_MIME_TYPES),
  sizeBytes: z.number().int(),
  searchText: z.string(),
  uploadedBy: idSchema,
  uploadedAt: instantSchema,
  openedAt: instantSchema.nullable(),
});
export type EmployeeDocument = z.infer<typeof employeeDocumentSchema>;
