import type { DocumentType, EmployeeDocument } from '@larkshift/domain/documents/employeeDocument';

import { buildCompanyDocumentsQuery } from '@/services/documents.service';

import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { useSession } from '../session/useSession';

/** For HR, newest first. A null field does not filter. */
export function useCompanyDocuments(filter: {
  employeeId: string | null;
  type: DocumentType | null;
}): PagedQueryResult<EmployeeDocument> {
  return usePagedQuery(buildCompanyDocumentsQuery(useSession().company.id, filter));
}
