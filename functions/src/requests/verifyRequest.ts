import { buildVerifiedRequest } from '@larkshift/domain/requests/buildVerifiedRequest';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { HOUR_MS } from '@larkshift/domain/time/durations';
import { type Violation, ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';
import { loadApproversToNotify } from './loadApproversToNotify';
import { prepareRequestAcceptance } from './prepareRequestAcceptance';
import { sendRequestNotification } from './sendRequestNotification';

/** An error that outlasts this age is not transient, so the request is declined, not retried. */
const MAX_VERIFICATION_AGE_MS = HOUR_MS;

export function isAwaitingVerification({ status, verified }: EmployeeRequest): boolean {
  return status === 'pending' && !verified;
}

async function acceptRequest(
  context: ServerContext,
  transaction: Transaction,
  unverifiedRequest: EmployeeRequest,
): Promise<void> {
  const { id: requestId, companyId, employeeId, category } = unverifiedRequest;
  const ownerReference = getCollection(context.db, 'employees').doc(employeeId);
  const owner = (await transaction.get(ownerReference)).data();
  if (!owner?.active) throw new ViolationError('account_inactive');

  const { timezone } = await loadCompany(context, companyId);
  const request = buildVerifiedRequest(unverifiedRequest, owner, timezone);
  const [writeRequest, approvers] = await Promise.all([
    prepareRequestAcceptance(context, transaction, { owner, request, isNew: true }),
    loadApproversToNotify(context, owner, category),
  ]);

  writeRequest();
  for (const approver of approvers) {
    sendRequestNotification(context, transaction, approver, {
      type: 'request_pending',
      requestId,
      category,
      employeeName: owner.fullName,
    });
  }
}

function declineRequest(
  context: ServerContext,
  transaction: Transaction,
  request: EmployeeRequest,
  violation: Violation,
): void {
  const { id: requestId, companyId, employeeId, category } = request;
  transaction.set(getCollection(context.db, 'requests').doc(requestId), {
    ...request,
    status: 'declined',
    decidedAt: context.now,
    violation,
  });
  const content = { type: 'request_declined', requestId, category } as const;
  sendRequestNotification(context, transaction, { id: employeeId, companyId }, content);
}

/** Runs `update` only while the request awaits verification, which makes a repeat a no-op. */
function updateUnverifiedRequest(
  { db }: ServerContext,
  requestId: string,
  update: (transaction: Transaction, request: EmployeeRequest) => Promise<void> | void,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const request = (await transaction.get(getCollection(db, 'requests').doc(requestId))).data();
    if (request && isAwaitingVerification(request)) await update(transaction, request);
  });
}

/** Marks a new request verified and notifies its approvers, or declines it with the broken rule. */
export async function verifyRequest(
  context: ServerContext,
  { id: requestId, createdAt }: EmployeeRequest,
): Promise<void> {
  try {
    await updateUnverifiedRequest(context, requestId, (transaction, request) =>
      acceptRequest(context, transaction, request).catch((error: unknown) => {
        if (!(error instanceof ViolationError)) throw error;
        declineRequest(context, transaction, request, error.violation);
      }),
    );
  } catch (error) {
    if (context.now - createdAt < MAX_VERIFICATION_AGE_MS) throw error;
    logError(`Verification of requestId ${requestId} exceeded MAX_VERIFICATION_AGE_MS`, error);
    await updateUnverifiedRequest(context, requestId, (transaction, request) =>
      declineRequest(context, transaction, request, { code: 'request_unverifiable', params: {} }),
    );
  }
}
