import type { Employee } from '@larkshift/domain/employees/employee';
import type {
  revokeLeaveContract,
  shortenLeaveContract,
} from '@larkshift/domain/requests/contracts';
import {
  type EmployeeRequest,
  isLeaveCategory,
  type LeaveAmendment,
} from '@larkshift/domain/requests/employeeRequest';
import { findShorteningViolation } from '@larkshift/domain/requests/findShorteningViolation';
import { isDateInRange, listDates } from '@larkshift/domain/time/calendarDates';
import { assertNoViolation } from '@larkshift/domain/violations/assertNoViolation';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallerContext } from '../core/context';
import { assertMonthsOpen } from '../timesheets/closedMonths';
import { loadRequestAsApprover } from './approvers';
import { getRequestAuditValues } from './getRequestAuditValues';
import { loadLeaveRecords } from './loadLeaveRecords';
import { sendRequestNotification } from './sendRequestNotification';
import { writeLeaveChange } from './writeLeaveChange';

interface AmendmentDetails extends Pick<LeaveAmendment, 'type' | 'reason'> {
  owner: Employee;
  request: EmployeeRequest;
  changes: Partial<Pick<EmployeeRequest, 'startDate' | 'endDate' | 'status'>>;
  removedDates: string[];
}

function assertApprovedLeave({ category, status }: EmployeeRequest): void {
  if (!isLeaveCategory(category) || status !== 'approved') {
    throw new ViolationError('leave_not_approved');
  }
}

function isLastAmendedBy(
  { amendments }: EmployeeRequest,
  caller: Employee,
  type: LeaveAmendment['type'],
): boolean {
  const amendment = amendments.at(-1);
  return amendment?.type === type && amendment.actorId === caller.id;
}

async function storeAmendment(
  context: CallerContext,
  transaction: Transaction,
  { type, reason, owner, request, changes, removedDates: dates }: AmendmentDetails,
): Promise<void> {
  const { caller, now } = context;
  await assertMonthsOpen(context, transaction, { companyId: owner.companyId, dates });
  const records = await loadLeaveRecords(context, transaction, owner, dates);

  const amendment: LeaveAmendment = {
    type,
    reason,
    actorId: caller.id,
    actorName: caller.fullName,
    previousStartDate: request.startDate,
    previousEndDate: request.endDate,
    createdAt: now,
  };
  const changedRequest = { ...request, ...changes, amendments: [...request.amendments, amendment] };
  writeLeaveChange(context, transaction, { records, dates, changedRequest });

  const action = `leave_${type}` as const;
  if (owner.id !== caller.id) {
    const content = { type: action, requestId: request.id, category: request.category };
    sendRequestNotification(context, transaction, owner, content);
  }
  appendAuditEntry(context, transaction, {
    action,
    subjectName: owner.fullName,
    before: getRequestAuditValues(request),
    after: getRequestAuditValues(changedRequest),
    reason,
  });
}

export async function handleShortenLeave(
  context: CallerContext,
  { requestId, reason, ...range }: z.output<typeof shortenLeaveContract.input>,
): Promise<null> {
  await context.db.runTransaction(async (transaction) => {
    const { request, owner } = await loadRequestAsApprover(context, transaction, requestId);
    const hasRange = request.startDate === range.startDate && request.endDate === range.endDate;
    const isRetry = hasRange && isLastAmendedBy(request, context.caller, 'shortened');
    if (isRetry) return;

    assertApprovedLeave(request);
    assertNoViolation(findShorteningViolation(request, range));
    await storeAmendment(context, transaction, {
      type: 'shortened',
      reason,
      owner,
      request,
      changes: range,
      removedDates: listDates(request).filter((date) => !isDateInRange(date, range)),
    });
  });
  return null;
}

export async function handleRevokeLeave(
  context: CallerContext,
  { requestId, reason }: z.output<typeof revokeLeaveContract.input>,
): Promise<null> {
  await context.db.runTransaction(async (transaction) => {
    const { request, owner } = await loadRequestAsApprover(context, transaction, requestId);
    const isRetry = isLastAmendedBy(request, context.caller, 'revoked');
    if (isRetry) return;

    assertApprovedLeave(request);
    await storeAmendment(context, transaction, {
      type: 'revoked',
      reason,
      owner,
      request,
      changes: { status: 'cancelled' },
      removedDates: listDates(request),
    });
  });
  return null;
}
