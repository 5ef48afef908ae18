import { findFileViolation, isFileMimeType } from '@larkshift/domain/files/findFileViolation';
import type { FileMimeType } from '@larkshift/domain/files/storedFile';
import { assertNoViolation } from '@larkshift/domain/violations/assertNoViolation';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { filetypemime } from 'magic-bytes.js';

/** Throws a ViolationError for content that is empty, too large, or not JPEG, PNG or PDF. */
export function detectFileType(content: Buffer): FileMimeType {
  assertNoViolation(findFileViolation({ sizeBytes: content.length }));
  const mimeType = filetypemime(content).find(isFileMimeType);
  if (!mimeType) throw new ViolationError('file_type_unsupported');
  return mimeType;
}
