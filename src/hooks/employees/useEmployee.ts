import type { Employee } from '@larkshift/domain/employees/employee';

import type { QueryResult } from '../queries/queryResult';
import { useLiveRecord } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** Without an id, or with the user's own, returns the session's record, which is ready offline. */
export function useEmployee(employeeId?: string | null): QueryResult<Employee> {
  const { employee } = useSession();
  const id = employeeId ?? employee.id;
  const result = useLiveRecord('employees', id);
  return id === employee.id ? { ...result, status: 'ready', data: employee } : result;
}
