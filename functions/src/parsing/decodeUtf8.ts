import { type ViolationCode, ViolationError } from '@larkshift/domain/violations/violation';

/** Throws a ViolationError with `violationCode` for content in another encoding. */
export function decodeUtf8(content: Buffer, violationCode: ViolationCode): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new ViolationError(violationCode);
  }
}
