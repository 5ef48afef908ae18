import { calculateLeaveBalance } from '@larkshift/domain/requests/calculateLeaveBalance';

import { decideRequest } from '../../functions/src/requests';
import { findRecords, readRecord, runCallable } from './serverRecords';

export function submitDecision(approver, request, decision = 'approved', comment = '') {
  return runCallable(decideRequest, approver, { requestId: request.id, decision, comment });
}

export async function readBalance({ id }, year = 2027) {
  const employee = await readRecord('employees', id);
  const balances = await findRecords('leaveBalances', { employeeId: id });
  const { availableDays, takenDays, pendingDays } = calculateLeaveBalance({
    employee,
    balances,
    year,
  });
  return { availableDays, takenDays, pendingDays };
}

export async function listNotificationTypes({ id }) {
  const notifications = await findRecords('notifications', { employeeId: id });
  return notifications.map(({ content }) => content.type).sort();
}

/** Returns everything that a request callable can write, to compare before and after a refusal. */
export function readRequestRecords({ id }) {
  return Promise.all(
    ['requests', 'leaveBalances', 'notifications', 'auditLog'].map((collectionName) =>
      findRecords(collectionName, { companyId: id }),
    ),
  );
}

export function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ details: { code } });
}
