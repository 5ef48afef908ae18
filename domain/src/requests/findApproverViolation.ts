import type { Employee } from '../employees/employee';
import type { Violation } from '../violations/violation';

interface Parties {
  approver: Pick<Employee, 'id' | 'role'>;
  /** The owner of the request, in the approver's company. */
  owner: Pick<Employee, 'id' | 'managerId'>;
  /** Read only when the approver is the owner. */
  isSoleHrAdministrator: boolean;
}

/** Returns why `approver` may not decide, shorten or revoke a request of `owner`. */
export function findApproverViolation({
  approver,
  owner,
  isSoleHrAdministrator,
}: Parties): Violation | null {
  if (approver.id === owner.id) {
    const hasNoOtherApprover = isSoleHrAdministrator && owner.managerId === null;
    return hasNoOtherApprover ? null : { code: 'own_request', params: {} };
  }
  const isCurrentManager = approver.role === 'manager' && owner.managerId === approver.id;
  return approver.role === 'hr' || isCurrentManager ? null : { code: 'forbidden', params: {} };
}
