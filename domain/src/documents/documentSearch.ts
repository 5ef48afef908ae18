import { normalizeSearchText } from '../search/normalizeSearchText';
import type { DocumentType, EmployeeDocument } from './employeeDocument';
import { getMonthNames } from './monthNames';

const TYPE_TERMS: Record<DocumentType, string> = {
  payslip: 'payslips nominas',
  contract: 'contracts contratos',
  certificate: 'certificates certificados',
  other: 'other otros',
};

/** Holds both languages, so that a search does not depend on the language of the uploader. */
export function buildDocumentSearchText(
  { title, type }: Pick<EmployeeDocument, 'title' | 'type'>,
  month: string,
): string {
  const [year, monthNumber] = month.split('-');
  const monthTerms = `${month} ${monthNumber}/${year} ${getMonthNames(month).join(' ')} de`;
  return normalizeSearchText(`${title} ${TYPE_TERMS[type]} ${monthTerms}`);
}

export interface DocumentFilter {
  searchText: string;
  type: DocumentType | null;
}

/** A document matches when it contains every word of `searchText`, in any order. */
export function createDocumentMatcher({
  searchText,
  type,
}: DocumentFilter): (document: Pick<EmployeeDocument, 'searchText' | 'type'>) => boolean {
  const words = normalizeSearchText(searchText).split(' ');
  return (document) =>
    (type === null || document.type === type) &&
    words.every((word) => document.searchText.includes(word));
}
