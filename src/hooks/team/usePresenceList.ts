import type { Employee } from '@larkshift/domain/employees/employee';
import type { Presence } from '@larkshift/domain/shifts/getPresence';

import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useActiveEmployees } from './useActiveEmployees';
import { usePresence } from './usePresence';

export interface PresenceEntry {
  employee: Employee;
  presence: Presence;
}

/** For HR: every active employee's presence, in name order. */
export function usePresenceList(): QueryResult<PresenceEntry[]> {
  const result = combineQueryResults({
    presenceById: usePresence(),
    employees: useActiveEmployees(),
  });
  return mapQueryResult(result, ({ presenceById, employees }) =>
    employees.map((employee) => ({
      employee,
      presence: presenceById.get(employee.id) ?? { status: 'off' },
    })),
  );
}
