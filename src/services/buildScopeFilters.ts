import type { Employee } from '@larkshift/domain/employees/employee';

export type EmployeeScope = Pick<Employee, 'id' | 'companyId'>;

type ScopeFilter = ['companyId' | 'employeeId', '==', string];

/**
 * Selects one employee's records. The security rules accept a query only when its filters prove
 * access: the owner and the manager prove it by employeeId, and HR by companyId.
 */
export function buildScopeFilters({ id, companyId }: EmployeeScope): ScopeFilter[] {
  return [
    ['companyId', '==', companyId],
    ['employeeId', '==', id],
  ];
}
