import type { Employee } from '@larkshift/domain/employees/employee';
import type { decideRequestContract } from '@larkshift/domain/requests/contracts';
import { type EmployeeRequest, isLeaveCategory } from '@larkshift/domain/requests/employeeRequest';
import { listDates } from '@larkshift/domain/time/calendarDates';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { getRequestAuditValues } from './getRequestAuditValues';
import { loadLeaveRecords } from './loadLeaveRecords';
import { loadRequestAsApprover } from './loadRequestAsApprover';
import { prepareRequestAcceptance } from './prepareRequestAcceptance';
import { sendRequestNotification } from './sendRequestNotification';
import { writeLeaveChange } from './writeLeaveChange';

async function prepareDecline(
  context: CallerContext,
  transaction: Transaction,
  { owner, request }: { owner: Employee; request: EmployeeRequest },
): Promise<() => void> {
  if (!isLeaveCategory(request.category)) {
    return () => transaction.set(getCollection(context.db, 'requests').doc(request.id), request);
  }
  const records = await loadLeaveRecords(context, transaction, owner, listDates(request));
  return () =>
    writeLeaveChange(context, transaction, { records, dates: [], changedRequest: request });
}

export async function handleDecideRequest(
  context: CallerContext,
  { requestId, decision, comment }: z.output<typeof decideRequestContract.input>,
): Promise<null> {
  const { db, caller, now } = context;
  await db.runTransaction(async (transaction) => {
    const { request: current, owner } = await loadRequestAsApprover(
      context,
      transaction,
      requestId,
    );
    const isRetry = current.status === decision && current.decidedBy === caller.id;
    if (isRetry) return;
    if (current.status !== 'pending') throw new ViolationError('request_not_pending');

    const isOwn = owner.id === caller.id;
    const request: EmployeeRequest = {
      ...current,
      status: decision,
      decidedBy: caller.id,
      decidedByName: caller.fullName,
      decidedAt: now,
      decisionComment: comment,
      selfApproved: isOwn && decision === 'approved',
    };
    const writeDecision = await (decision === 'approved'
      ? prepareRequestAcceptance(context, transaction, { owner, request, isNew: false })
      : prepareDecline(context, transaction, { owner, request }));

    writeDecision();
    const type = `request_${decision}` as const;
    const { category } = request;
    if (!isOwn) sendRequestNotification(context, transaction, owner, { type, requestId, category });
    appendAuditEntry(context, transaction, {
      action: type,
      subjectName: owner.fullName,
      before: { status: current.status },
      after: getRequestAuditValues(request),
      reason: comment,
    });
  });
  return null;
}
