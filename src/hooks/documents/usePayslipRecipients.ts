import type { Employee } from '@larkshift/domain/employees/employee';

import { buildPayslipRecipientsQuery } from '@/services/documents.service';

import type { QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

export function usePayslipRecipients(): QueryResult<Employee[]> {
  return useLiveQuery(buildPayslipRecipientsQuery(useSession().company.id));
}
