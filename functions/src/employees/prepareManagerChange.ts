import type { Employee } from '@larkshift/domain/employees/employee';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { sendRequestNotification } from '../requests/sendRequestNotification';

async function assertNoReportingCycle(
  context: CallerContext,
  transaction: Transaction,
  employeeId: string,
  manager: Employee,
): Promise<void> {
  let ancestor = manager;
  while (ancestor.id !== employeeId) {
    if (!ancestor.managerId) return;
    ancestor = await loadCompanyRecord(context, 'employees', ancestor.managerId, transaction);
  }
  throw new ViolationError('reporting_cycle', { name: manager.fullName });
}

/**
 * Returns the function that moves `employee` from the reportIds of its current manager to those of
 * newManager. Access and pending requests follow those lists, so no other record is rewritten.
 */
export async function prepareManagerChange(
  context: CallerContext,
  transaction: Transaction,
  employee: Employee,
  newManager: Employee | null,
): Promise<() => void> {
  const employees = getCollection(context.db, 'employees');
  if (newManager) await assertNoReportingCycle(context, transaction, employee.id, newManager);
  const pendingQuery = getCollection(context.db, 'requests')
    .where('employeeId', '==', employee.id)
    .where('status', '==', 'pending');
  const pendingRequests = listRecords(await transaction.get(pendingQuery));

  return () => {
    if (employee.managerId) {
      transaction.update(employees.doc(employee.managerId), {
        reportIds: FieldValue.arrayRemove(employee.id),
      });
    }
    if (!newManager) return;
    transaction.update(employees.doc(newManager.id), {
      reportIds: FieldValue.arrayUnion(employee.id),
    });
    for (const { id, category, verified } of pendingRequests) {
      // Verification notifies the approver itself, and documentation requests go to HR.
      if (!verified || category === 'documentation') continue;
      sendRequestNotification(context, transaction, newManager, {
        type: 'request_pending',
        requestId: id,
        category,
        employeeName: employee.fullName,
      });
    }
  };
}
