import type { Employee } from '@larkshift/domain/employees/employee';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { findApproverViolation } from '@larkshift/domain/requests/findApproverViolation';
import { assertNoViolation } from '@larkshift/domain/violations/assertNoViolation';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { isLastHrAdministrator } from '../employees/isLastHrAdministrator';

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
    caller.id === owner.id && (await isLastHrAdministrator(context, transaction, owner));

  assertNoViolation(findApproverViolation({ approver: caller, owner, isSoleHrAdministrator }));
  if (!request.verified) {
    throw new ViolationError('not_found', { collectionName: 'requests', id: requestId });
  }
  return { request, owner };
}
