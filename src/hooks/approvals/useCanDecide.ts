import { findApproverViolation } from '@larkshift/domain/requests/findApproverViolation';

import { buildHrAdministratorsQuery } from '@/services/approvals.service';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** Returns whether the signed-in user may decide the requests of the given employee. */
export function useCanDecide(): (ownerId: string) => boolean {
  const { employee: approver } = useSession();
  const maySelfApprove = approver.role === 'hr' && approver.managerId === null;
  const hrAdministrators = useLiveQuery(
    maySelfApprove ? buildHrAdministratorsQuery(approver.companyId) : null,
  );
  const isSoleHrAdministrator = hrAdministrators.data?.length === 1;

  return (ownerId) => {
    const managerId = approver.reportIds.includes(ownerId) ? approver.id : null;
    const owner = ownerId === approver.id ? approver : { id: ownerId, managerId };
    return findApproverViolation({ approver, owner, isSoleHrAdministrator }) === null;
  };
}
