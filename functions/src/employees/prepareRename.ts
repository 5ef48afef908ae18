import type { Employee } from '@larkshift/domain/employees/employee';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { markPresenceStale } from '../presence/presenceWrites';

/**
 * Returns the function that updates the current copies of the employee's name. Past requests,
 * documents and audit entries keep the name that the person had at the time.
 */
export async function prepareRename(
  context: CallerContext,
  transaction: Transaction,
  { id, companyId, fullName, reportIds }: Employee,
): Promise<() => void> {
  const { db } = context;
  const thread = await transaction.get(getCollection(db, 'messageThreads').doc(id));
  return () => {
    if (thread.exists) transaction.update(thread.ref, { employeeName: fullName });
    markPresenceStale(context, transaction, { companyId, employeeId: id });
    for (const reportId of reportIds) {
      transaction.update(getCollection(db, 'employees').doc(reportId), { managerName: fullName });
    }
  };
}
