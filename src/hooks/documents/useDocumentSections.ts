import {
  createDocumentMatcher,
  type DocumentFilter,
} from '@larkshift/domain/documents/documentSearch';
import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { groupDocumentsByYear } from '@larkshift/domain/documents/groupDocumentsByYear';
import { useMemo } from 'react';

import type { QueryResult } from '../queries/queryResult';
import { useSession } from '../session/useSession';

/** Groups by year of upload when the documents change, so that a keystroke only filters. */
export function useDocumentSections(
  result: QueryResult<EmployeeDocument[]>,
  filter: DocumentFilter,
): QueryResult<{ key: string; title: string; items: EmployeeDocument[] }[]> {
  const { timezone } = useSession().company;
  const groups = useMemo(
    () => result.data && groupDocumentsByYear(result.data, timezone),
    [result.data, timezone],
  );
  const isMatch = createDocumentMatcher(filter);
  const data = groups?.map(({ year, documents }) => ({
    key: String(year),
    title: String(year),
    items: documents.filter(isMatch),
  }));
  return { ...result, data };
}
