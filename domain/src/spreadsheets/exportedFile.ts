import { z } from 'zod';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const CSV_MIME_TYPE = 'text/csv';

export const exportLanguageSchema = z.enum(['en', 'es']);
export type ExportLanguage = z.infer<typeof exportLanguageSchema>;

/** A spreadsheet that the server wrote, for the share sheet. */
export const exportedFileSchema = z.object({
  name: z.string().regex(/^[\w.-]+$/),
  mimeType: z.enum([XLSX_MIME_TYPE, CSV_MIME_TYPE]),
  base64: z.string(),
});
export type ExportedFile = z.infer<typeof exportedFileSchema>;
