import type { Employee } from '@larkshift/domain/employees/employee';
import type { EmployeeRequest, RequestCategory } from '@larkshift/domain/requests/employeeRequest';
import { findApproverViolation } from '@larkshift/domain/requests/findApproverViolation';
import { assertNoViolation } from '@larkshift/domain/violations/assertNoViolation';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext, ServerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';

const MAX_NOTIFIED_HR_COUNT = 100;

async function loadOtherHrAdministrators(
  { db }: ServerContext,
  employee: Employee,
  transaction?: Transaction,
): Promise<Employee[]> {
  const query = getCollection(db, 'employees')
    .where('companyId', '==', employee.companyId)
    .where('role', '==', 'hr')
    .where('active', '==', true)
    .limit(MAX_NOTIFIED_HR_COUNT);
  const snapshot = await (transaction?.get(query) ?? query.get());
  return listRecords(snapshot).filter(({ id }) => id !== employee.id);
}

/** Reads outside the transaction: a team's requests must not contend for one manager's record. */
export async function loadApproversToNotify(
  context: ServerContext,
  owner: Employee,
  category: RequestCategory,
): Promise<Employee[]> {
  const employees = getCollection(context.db, 'employees');
  const manager = owner.managerId ? (await employees.doc(owner.managerId).get()).data() : undefined;
  const managers = manager?.active && manager.role !== 'employee' ? [manager] : [];
  if (managers.length > 0 && category !== 'documentation') return managers;

  const hrAdministrators = await loadOtherHrAdministrators(context, owner);
  return hrAdministrators.length > 0 ? hrAdministrators : managers;
}

/** Loads a verified request and its owner. Throws unless the caller is one of its approvers. */
export async function loadRequestAsApprover(
  context: CallerContext,
  transaction: Transaction,
  requestId: string,
): Promise<{ request: EmployeeRequest; owner: Employee }> {
  const { caller } = context;
  const request = await loadCompanyRecord(context, 'requests', requestId, transaction);
  const owner = await loadCompanyRecord(context, 'employees', request.employeeId, transaction);
  const isSoleHrAdministrator =
    caller.id === owner.id &&
    caller.role === 'hr' &&
    (await loadOtherHrAdministrators(context, caller, transaction)).length === 0;

  assertNoViolation(findApproverViolation({ approver: caller, owner, isSoleHrAdministrator }));
  if (!request.verified) {
    throw new ViolationError('not_found', { collectionName: 'requests', id: requestId });
  }
  return { request, owner };
}
