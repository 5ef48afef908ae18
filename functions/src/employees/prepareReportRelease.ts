import type { Employee } from '@larkshift/domain/employees/employee';
import type { Transaction } from 'firebase-admin/firestore';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';

/**
 * Reads a manager's reports, and returns the function that leaves them with no manager, so that
 * their requests go to HR. The caller empties the manager's reportIds.
 */
export async function prepareReportRelease(
  context: CallerContext,
  transaction: Transaction,
  manager: Employee,
): Promise<() => void> {
  const employees = getCollection(context.db, 'employees');
  const reports = listRecords(
    await transaction.get(employees.where('managerId', '==', manager.id)),
  );
  return () => {
    for (const report of reports) {
      transaction.update(employees.doc(report.id), { managerId: null, managerName: null });
      appendAuditEntry(context, transaction, {
        action: 'employee_updated',
        subjectName: report.fullName,
        before: { managerName: report.managerName },
        after: { managerName: null },
      });
    }
  };
}
