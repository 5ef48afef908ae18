import { buildVerifiedRequest } from '@larkshift/domain/requests/buildVerifiedRequest';
import type { fileRequestContract } from '@larkshift/domain/requests/contracts';
import { employeeRequestSchema } from '@larkshift/domain/requests/employeeRequest';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { z } from 'zod';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany, loadCompanyRecord } from '../core/loadRecords';
import { getRequestAuditValues } from './getRequestAuditValues';
import { prepareRequestAcceptance } from './prepareRequestAcceptance';
import { sendRequestNotification } from './sendRequestNotification';

/** HR may decide any other person's request, so one that HR files is approved in the same commit. */
export async function handleFileRequest(
  context: CallerContext,
  { requestId, employeeId, draft }: z.output<typeof fileRequestContract.input>,
): Promise<null> {
  const { db, caller, now } = context;
  if (employeeId === caller.id) throw new ViolationError('own_request');
  const { timezone } = await loadCompany(context, caller.companyId);

  await db.runTransaction(async (transaction) => {
    const owner = await loadCompanyRecord(context, 'employees', employeeId, transaction);
    const existing = (await transaction.get(getCollection(db, 'requests').doc(requestId))).data();
    const isRetry = existing?.filedBy === caller.id && existing.employeeId === employeeId;
    if (isRetry) return;
    if (existing) {
      throw new ViolationError('invalid_input', { detail: `requestId ${requestId} is in use` });
    }

    const filedRequest = employeeRequestSchema.parse({
      ...draft,
      id: requestId,
      companyId: owner.companyId,
      employeeId,
      status: 'approved',
      verified: false,
      createdAt: now,
      filedBy: caller.id,
      filedByName: caller.fullName,
      decidedBy: caller.id,
      decidedByName: caller.fullName,
      decidedAt: now,
    });
    const request = buildVerifiedRequest(filedRequest, owner, timezone);
    const acceptance = { owner, request, isNew: true };
    const writeRequest = await prepareRequestAcceptance(context, transaction, acceptance);

    writeRequest();
    sendRequestNotification(context, transaction, owner, {
      type: 'request_filed',
      requestId,
      category: request.category,
      filedByName: caller.fullName,
    });
    appendAuditEntry(context, transaction, {
      action: 'request_filed',
      subjectName: owner.fullName,
      after: getRequestAuditValues(request),
      reason: request.note,
    });
  });
  return null;
}
