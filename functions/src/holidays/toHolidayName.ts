import { MAX_NAME_LENGTH } from '@larkshift/domain/records/fieldSchemas';

/** HR can rename the holiday after the import. */
const MISSING_NAME = '—';

/** Returns one line that fits a name. The cut leaves no half of a surrogate pair. */
export function toHolidayName(text: string): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const shortenedLine = line.slice(0, MAX_NAME_LENGTH).replace(/\p{Surrogate}$/u, '');
  return shortenedLine || MISSING_NAME;
}
