import type { EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';

import { buildOwnDocumentsQuery } from '@/services/documents.service';

import type { QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** Newest first, and saved for offline use. */
export function useOwnDocuments(): QueryResult<EmployeeDocument[]> {
  return useLiveQuery(buildOwnDocumentsQuery(useSession().employee));
}
