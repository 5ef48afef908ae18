import { calculateLeaveBalance } from '@larkshift/domain/requests/calculateLeaveBalance';
import { getPayrollPeriodId } from '@larkshift/domain/timesheets/payrollPeriod';

import { createTestCompany, createTestEmployee, saveRecord } from '../../dev/fixtures/records';
import { decideRequest } from '../../functions/src/requests';
import { findRecords, readRecord, runCallable } from './serverRecords';

/** A company with an HR administrator, a manager and the manager's report. */
export async function createLeaveScenario(employeeOverrides = {}) {
  const company = await createTestCompany();
  const hr = await createTestEmployee(company, { fullName: 'Elena Ruiz', role: 'hr' });
  const manager = await createTestEmployee(company, { fullName: 'Marco Bianchi', role: 'manager' });
  const employee = await createTestEmployee(company, { manager, ...employeeOverrides });
  return { company, hr, manager, employee };
}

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

export function markMonthClosed({ id: companyId }, month) {
  const id = getPayrollPeriodId(companyId, month);
  return saveRecord('payrollPeriods', { id, companyId, month, status: 'closed' });
}

export function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ details: { code } });
}
