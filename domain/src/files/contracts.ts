import { z } from 'zod';

import { ROLES } from '../employees/employee';
import { idSchema } from '../records/fieldSchemas';
import { FILE_MIME_TYPES, fileUrlSchema, MAX_FILE_SIZE_BYTES } from './storedFile';

export const FILE_TRANSFER_TIMEOUT_SECONDS = 180;

/** The bound exceeds the file limit, so that a slightly larger file is refused with its cause. */
export const fileContentSchema = z
  .string()
  .max(2 * MAX_FILE_SIZE_BYTES, { abort: true })
  .pipe(z.base64());

/** Names a file by the record that refers to it. */
const fileReferenceSchema = z.strictObject({
  collectionName: z.enum(['documents', 'requests', 'messages']),
  recordId: idSchema,
});
export type FileReference = z.infer<typeof fileReferenceSchema>;

export const putFileContract = {
  name: 'putFile',
  roles: ROLES,
  input: z.strictObject({ base64: fileContentSchema }),
  output: z.object({ url: fileUrlSchema, sizeBytes: z.number().int() }),
  timeoutSeconds: FILE_TRANSFER_TIMEOUT_SECONDS,
  maxCallsPerMinute: 20,
};

export const getFileContract = {
  name: 'getFile',
  roles: ROLES,
  input: fileReferenceSchema,
  output: z.object({ base64: z.string(), mimeType: z.enum(FILE_MIME_TYPES) }),
  timeoutSeconds: FILE_TRANSFER_TIMEOUT_SECONDS,
  maxCallsPerMinute: 120,
};
