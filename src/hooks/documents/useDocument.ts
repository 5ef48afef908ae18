import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';

import type { QueryResult } from '../queries/queryResult';
import { useLiveRecord } from '../queries/useLiveQuery';
import { useOwnDocuments } from './useOwnDocuments';

/** The saved list supplies an own document offline, and before the server answers. */
export function useDocument(documentId: string): QueryResult<EmployeeDocument> {
  const result = useLiveRecord('documents', documentId);
  const ownDocument = useOwnDocuments().data?.find(({ id }) => id === documentId);
  return ownDocument ? { ...result, status: 'ready', data: ownDocument } : result;
}
