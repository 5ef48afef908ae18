// Each assertion reads inside the transaction, which serializes it against concurrent edits.
import type { Employee } from '@larkshift/domain/employees/employee';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { isLastHrAdministrator } from './isLastHrAdministrator';

export async function assertEmployeeNoUnused(
  { db }: CallerContext,
  transaction: Transaction,
  { companyId, employeeNo, employeeNoKey }: Employee,
): Promise<void> {
  const query = getCollection(db, 'employees')
    .where('companyId', '==', companyId)
    .where('employeeNoKey', '==', employeeNoKey)
    .limit(1);
  const [holder] = listRecords(await transaction.get(query));
  if (holder) throw new ViolationError('employee_no_in_use', { employeeNo, name: holder.fullName });
}

/** Call before `employee` is demoted or deactivated. */
export async function assertNotLastHr(
  context: CallerContext,
  transaction: Transaction,
  employee: Employee,
): Promise<void> {
  if (await isLastHrAdministrator(context, transaction, employee)) {
    throw new ViolationError('last_hr_administrator');
  }
}
