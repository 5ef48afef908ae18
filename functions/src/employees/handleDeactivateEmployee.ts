import type { Employee } from '@larkshift/domain/employees/employee';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { Transaction } from 'firebase-admin/firestore';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany, loadCompanyRecord } from '../core/loadRecords';
import { markPresenceStale } from '../presence/presenceWrites';
import { writeShiftChange } from '../shifts/writeShiftChange';
import { assertNotLastHr } from './employeeAssertions';
import { prepareReportRelease } from './prepareReportRelease';

/** Only an ended month can be closed, so none of these shifts is in one. */
async function loadUnstartedShifts(
  context: CallerContext,
  transaction: Transaction,
  { id, companyId }: Employee,
): Promise<Shift[]> {
  const { timezone } = await loadCompany(context, companyId, transaction);
  const query = getCollection(context.db, 'shifts')
    .where('companyId', '==', companyId)
    .where('employeeId', '==', id)
    .where('date', '>=', getLocalDate(context.now, timezone));
  return listRecords(await transaction.get(query)).filter(({ start }) => start > context.now);
}

export async function handleDeactivateEmployee(
  context: CallerContext,
  { employeeId, removesUpcomingShifts }: { employeeId: string; removesUpcomingShifts: boolean },
): Promise<null> {
  const { auth, db, now } = context;
  await db.runTransaction(async (transaction) => {
    const employee = await loadCompanyRecord(context, 'employees', employeeId, transaction);
    if (!employee.active) return;
    await assertNotLastHr(context, transaction, employee);
    const releaseReports = await prepareReportRelease(context, transaction, employee);
    const removedShifts = removesUpcomingShifts
      ? await loadUnstartedShifts(context, transaction, employee)
      : [];

    transaction.update(getCollection(db, 'employees').doc(employeeId), {
      active: false,
      deactivatedAt: new Date(now),
      reportIds: [],
    });
    releaseReports();
    writeShiftChange(context, transaction, { before: removedShifts, after: [] });
    markPresenceStale(context, transaction, { companyId: employee.companyId, employeeId });

    const subjectName = employee.fullName;
    appendAuditEntry(context, transaction, {
      action: 'employee_deactivated',
      subjectName,
      before: { active: true },
      after: { active: false },
    });
    if (removedShifts.length > 0) {
      const before = { shiftCount: removedShifts.length };
      appendAuditEntry(context, transaction, { action: 'shifts_deleted', subjectName, before });
    }
  });
  // `active` has already ended access. This also stops the account from getting new tokens.
  await auth.updateUser(employeeId, { disabled: true });
  await auth.revokeRefreshTokens(employeeId);
  return null;
}
