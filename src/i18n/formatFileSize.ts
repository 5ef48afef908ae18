import type { Language } from './language';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(language: Language, sizeBytes: number): string {
  if (sizeBytes < 1000 * KILOBYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${(sizeBytes / MEGABYTE).toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
}
