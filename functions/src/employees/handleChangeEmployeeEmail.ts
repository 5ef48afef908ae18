import { randomUUID } from 'node:crypto';

import { ViolationError } from '@larkshift/domain/violations/violation';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { hasAuthErrorCode } from './hasAuthErrorCode';

/** The account changes first, since Auth enforces uniqueness. A retry completes the record. */
export async function handleChangeEmployeeEmail(
  context: CallerContext,
  { employeeId, email }: { employeeId: string; email: string },
): Promise<null> {
  const { auth, db } = context;
  const employee = await loadCompanyRecord(context, 'employees', employeeId);

  if ((await auth.getUser(employeeId)).email !== email) {
    try {
      // The holder of a mistyped address may have set a password. A new one revokes their sessions.
      await auth.updateUser(employeeId, { email, password: randomUUID() });
    } catch (error) {
      const isInUse = hasAuthErrorCode(error, 'auth/email-already-exists');
      throw isInUse ? new ViolationError('email_in_use', { email }) : error;
    }
  }
  if (employee.email === email) return null;

  const batch = db.batch();
  batch.update(getCollection(db, 'employees').doc(employeeId), { email });
  appendAuditEntry(context, batch, {
    action: 'employee_updated',
    subjectName: employee.fullName,
    before: { email: employee.email },
    after: { email },
  });
  await batch.commit();
  return null;
}
