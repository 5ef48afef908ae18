import { buildInvitedEmployee } from '@larkshift/domain/employees/buildInvitedEmployee';
import type { Employee } from '@larkshift/domain/employees/employee';
import type { Invitee } from '@larkshift/domain/employees/employeeDetails';
import { FieldValue } from 'firebase-admin/firestore';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { writeInitialPresence } from '../presence/presenceWrites';
import { commitWithNewAccount } from './commitWithNewAccount';
import { assertEmployeeNoUnused } from './employeeAssertions';
import { getEmployeeAuditValues } from './getEmployeeAuditValues';
import { assertAssignable, loadAssignments } from './loadAssignments';

/**
 * Creates the account and the record of one person in the caller's company. A repeat with the same
 * inviteId and invitee returns the same record. It sends no mail: the app does that.
 */
export function createInvitedEmployee(
  context: CallerContext,
  inviteId: string,
  invitee: Invitee & Pick<Employee, 'hasUnsentInvite'>,
): Promise<Employee> {
  const { db, caller, now } = context;
  const employees = getCollection(db, 'employees');
  const idempotencyKey = JSON.stringify([caller.companyId, inviteId, invitee]);

  return commitWithNewAccount(context, { idempotencyKey, email: invitee.email }, (id) =>
    db.runTransaction(async (transaction) => {
      const existingEmployee = (await transaction.get(employees.doc(id))).data();
      if (existingEmployee) return existingEmployee;

      const { manager, center } = await loadAssignments(context, transaction, invitee);
      assertAssignable({ manager, center });
      const employee = buildInvitedEmployee(invitee, {
        id,
        companyId: caller.companyId,
        managerName: manager?.fullName ?? null,
        invitedAt: now,
      });
      await assertEmployeeNoUnused(context, transaction, employee);

      transaction.create(employees.doc(id), employee);
      writeInitialPresence(context, transaction, employee);
      if (manager) {
        transaction.update(employees.doc(manager.id), { reportIds: FieldValue.arrayUnion(id) });
      }
      appendAuditEntry(context, transaction, {
        action: 'employee_invited',
        subjectName: employee.fullName,
        after: getEmployeeAuditValues(employee, center),
      });
      return employee;
    }),
  );
}
