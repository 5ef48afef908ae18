import type { Violation } from '../violations/violation';
import { FILE_MIME_TYPES, type FileMimeType, MAX_FILE_SIZE_BYTES } from './storedFile';

export function isFileMimeType(mimeType: string): mimeType is FileMimeType {
  return FILE_MIME_TYPES.some((allowedType) => allowedType === mimeType);
}

/** The type is not checked here: a picker reports it by extension, and the server by content. */
export function findFileViolation({ sizeBytes }: { sizeBytes: number }): Violation | null {
  if (sizeBytes === 0) return { code: 'file_empty', params: {} };
  if (sizeBytes > MAX_FILE_SIZE_BYTES) return { code: 'file_too_large', params: { sizeBytes } };
  return null;
}
