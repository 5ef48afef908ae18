import { normalizeSearchText } from '../search/normalizeSearchText';
import type { Employee } from './employee';

export const MAX_SEARCH_PREFIX_LENGTH = 20;

function listPrefixes(text: string): string[] {
  const length = Math.min(text.length, MAX_SEARCH_PREFIX_LENGTH);
  return Array.from({ length }, (_, index) => text.slice(0, index + 1));
}

type SearchFields = Pick<Employee, 'sortName' | 'employeeNoKey' | 'searchPrefixes'>;

/** Firestore has no text search, so the record lists each prefix that should find it. */
export function buildSearchFields({
  fullName,
  employeeNo,
}: Pick<Employee, 'fullName' | 'employeeNo'>): SearchFields {
  const sortName = normalizeSearchText(fullName);
  const words = sortName.split(' ');
  const nameSuffixes = words.map((_, index) => words.slice(index).join(' '));
  const employeeNoKey = normalizeSearchText(employeeNo);
  const searchPrefixes = [...new Set([...nameSuffixes, employeeNoKey].flatMap(listPrefixes))];
  return { sortName, employeeNoKey, searchPrefixes };
}
