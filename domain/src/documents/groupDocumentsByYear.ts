import { getDateYear } from '../time/calendarDates';
import { getLocalDate, toInstant } from '../time/wallClock';

/** `documents` must be newest first. Converts one instant per year, since a conversion is slow. */
export function groupDocumentsByYear<Document extends { uploadedAt: number }>(
  documents: Document[],
  timezone: string,
): { year: number; documents: Document[] }[] {
  const groups: { year: number; documents: Document[] }[] = [];
  let yearStartAt = Infinity;
  for (const document of documents) {
    if (document.uploadedAt < yearStartAt) {
      const year = getDateYear(getLocalDate(document.uploadedAt, timezone));
      yearStartAt = toInstant({ date: `${year}-01-01`, time: '00:00' }, timezone);
      groups.push({ year, documents: [] });
    }
    groups.at(-1)?.documents.push(document);
  }
  return groups;
}
