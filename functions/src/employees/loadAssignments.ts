import type { Center } from '@larkshift/domain/company/center';
import { type Employee, MANAGER_ROLES } from '@larkshift/domain/employees/employee';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';

interface Assignments {
  manager: Employee | null;
  center: Center | null;
}

/** Loads the records that an employee's managerId and defaultCenterId name. */
export async function loadAssignments(
  context: CallerContext,
  transaction: Transaction,
  { managerId, defaultCenterId }: Pick<Employee, 'managerId' | 'defaultCenterId'>,
): Promise<Assignments> {
  return {
    manager: managerId
      ? await loadCompanyRecord(context, 'employees', managerId, transaction)
      : null,
    center: defaultCenterId
      ? await loadCompanyRecord(context, 'centers', defaultCenterId, transaction)
      : null,
  };
}

/** An archived center can be kept from `previous`, but not newly assigned. */
export function assertAssignable({ manager, center }: Assignments, previous?: Assignments): void {
  if (manager && !(manager.active && MANAGER_ROLES.includes(manager.role))) {
    throw new ViolationError('manager_not_eligible', { name: manager.fullName });
  }
  if (center?.archived && center.id !== previous?.center?.id) {
    throw new ViolationError('archived_center_chosen', { name: center.name });
  }
}
