import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { markPresenceStale } from '../presence/presenceWrites';

export async function handleReactivateEmployee(
  context: CallerContext,
  { employeeId }: { employeeId: string },
): Promise<null> {
  const { auth, db } = context;
  await db.runTransaction(async (transaction) => {
    const employee = await loadCompanyRecord(context, 'employees', employeeId, transaction);
    // Precedes the commit, so that a failure never leaves an active record with a disabled account.
    await auth.updateUser(employeeId, { disabled: false });
    if (employee.active) return;

    transaction.update(getCollection(db, 'employees').doc(employeeId), {
      active: true,
      deactivatedAt: null,
    });
    markPresenceStale(context, transaction, { companyId: employee.companyId, employeeId });
    appendAuditEntry(context, transaction, {
      action: 'employee_reactivated',
      subjectName: employee.fullName,
      before: { active: false },
      after: { active: true },
    });
  });
  return null;
}
