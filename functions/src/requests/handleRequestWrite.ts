import { type EmployeeRequest, isLeaveCategory } from '@larkshift/domain/requests/employeeRequest';
import { listDates } from '@larkshift/domain/time/calendarDates';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { enforceWriteLimit } from '../employees/enforceWriteLimit';
import { loadLeaveRecords } from './loadLeaveRecords';
import { isAwaitingVerification, verifyRequest } from './verifyRequest';
import { writeLeaveChange } from './writeLeaveChange';

function isLeaveCancelledByOwner(request: EmployeeRequest): boolean {
  const { category, status, verified, decidedBy } = request;
  return isLeaveCategory(category) && verified && status === 'cancelled' && decidedBy === null;
}

function recalculateBalances(context: ServerContext, request: EmployeeRequest): Promise<void> {
  const ownerReference = getCollection(context.db, 'employees').doc(request.employeeId);
  return context.db.runTransaction(async (transaction) => {
    const owner = (await transaction.get(ownerReference)).data();
    if (!owner) return;
    const records = await loadLeaveRecords(context, transaction, owner, listDates(request));
    writeLeaveChange(context, transaction, { records, dates: [] });
  });
}

/** Follows up the owner's two writes. Every server write stores its own effects. */
export async function handleRequestWrite(context: ServerContext, requestId: string): Promise<void> {
  const request = (await getCollection(context.db, 'requests').doc(requestId).get()).data();
  if (!request) return;
  if (isAwaitingVerification(request)) await verifyRequest(context, request);
  else if (isLeaveCancelledByOwner(request)) await recalculateBalances(context, request);

  // A new request that its owner has already cancelled also counts towards the limit.
  const { companyId, employeeId: authorId, verified } = request;
  if (!verified) await enforceWriteLimit(context, 'requests', { companyId, authorId });
}
