import { putFileContract } from '@larkshift/domain/files/contracts';
import { findFileViolation } from '@larkshift/domain/files/findFileViolation';
import type { AttachmentFields } from '@larkshift/domain/files/storedFile';
import { ViolationError } from '@larkshift/domain/violations/violation';

import type { Backend } from '@/ports/backend';
import type { LocalFile, LocalFiles } from '@/ports/files';

import { callFunction } from './callFunction';

/** The limit is 200 UTF-16 units, and a character takes at most two. */
const MAX_ATTACHMENT_NAME_CHARACTERS = 100;

export function assertValidFileSize(file: LocalFile): void {
  const violation = findFileViolation(file);
  if (violation) throw new ViolationError(violation.code, violation.params);
}

/** Returns base64. Checks the size first, so that an oversized file never enters memory. */
export async function readUploadContent(localFiles: LocalFiles, file: LocalFile): Promise<string> {
  assertValidFileSize(file);
  try {
    return await localFiles.readBase64(file);
  } catch {
    throw new ViolationError('file_unreadable');
  }
}

/** The server deletes the upload unless a request or a message refers to it within a day. */
export async function uploadAttachment(
  backend: Backend,
  localFiles: LocalFiles,
  file: LocalFile,
): Promise<AttachmentFields> {
  const base64 = await readUploadContent(localFiles, file);
  const { url, sizeBytes } = await callFunction(backend, putFileContract, { base64 });
  return {
    attachmentUrl: url,
    attachmentName: [...file.name].slice(0, MAX_ATTACHMENT_NAME_CHARACTERS).join(''),
    attachmentSizeBytes: sizeBytes,
  };
}
