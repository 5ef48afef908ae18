import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import { groupDocumentsByYear } from '@larkshift/domain/documents/groupDocumentsByYear';

import { mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useSession } from '../session/useSession';

/** One section per year of upload. */
export function useDocumentSections(
  result: QueryResult<EmployeeDocument[]>,
): QueryResult<{ key: string; title: string; items: EmployeeDocument[] }[]> {
  const { timezone } = useSession().company;
  return mapQueryResult(result, (allDocuments) =>
    groupDocumentsByYear(allDocuments, timezone).map(({ year, documents }) => ({
      key: String(year),
      title: String(year),
      items: documents,
    })),
  );
}
