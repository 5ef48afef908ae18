import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';
import type { ReactNode } from 'react';

import { useDocumentSearch } from '@/hooks/documents/useDocumentSearch';
import type { QueryResult } from '@/hooks/queries/queryResult';

import { DocumentList } from './DocumentList';

export function DocumentSearch({ result }: { result: QueryResult<EmployeeDocument[]> }): ReactNode {
  const { matches, setFilter } = useDocumentSearch(result);
  const hasDocuments = Boolean(result.data?.length);
  return <DocumentList matches={matches} hasDocuments={hasDocuments} onFilterChange={setFilter} />;
}
