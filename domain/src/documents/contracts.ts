import { z } from 'zod';

import { FILE_TRANSFER_TIMEOUT_SECONDS, fileContentSchema } from '../files/contracts';
import { idSchema } from '../records/fieldSchemas';
import { employeeDocumentSchema } from './employeeDocument';

/** The fields that HR chooses. */
export const documentDraftSchema = employeeDocumentSchema.pick({
  employeeId: true,
  type: true,
  title: true,
  period: true,
});
export type DocumentDraft = z.infer<typeof documentDraftSchema>;

export const MAX_PAYSLIP_FILE_COUNT = 1000;

export const uploadDocumentContract = {
  name: 'uploadDocument',
  roles: ['hr'] as const,
  input: z.strictObject({ ...documentDraftSchema.shape, base64: fileContentSchema }),
  /** `isNew` is false when the employee already had this content with this type and period. */
  output: z.object({ documentId: idSchema, isNew: z.boolean() }),
  timeoutSeconds: FILE_TRANSFER_TIMEOUT_SECONDS,
  maxCallsPerMinute: MAX_PAYSLIP_FILE_COUNT,
};

export const withdrawDocumentContract = {
  name: 'withdrawDocument',
  roles: ['hr'] as const,
  input: z.strictObject({ documentId: idSchema }),
  output: z.null(),
};
