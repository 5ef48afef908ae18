import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';

export const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;

export const FILE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type FileMimeType = (typeof FILE_MIME_TYPES)[number];

/** An opaque FileStore reference, never a link. Knowing it grants no access. */
export const fileUrlSchema = idSchema;

/** The attachment of a request or a message. All three fields are null without one. */
export const attachmentFieldsSchema = z.object({
  attachmentUrl: fileUrlSchema.nullable(),
  attachmentName: z.string().nullable(),
  attachmentSizeBytes: z.number().int().nullable(),
});
export type AttachmentFields = z.infer<typeof attachmentFieldsSchema>;

export const NO_ATTACHMENT: AttachmentFields = {
  attachmentUrl: null,
  attachmentName: null,
  attachmentSizeBytes: null,
};
