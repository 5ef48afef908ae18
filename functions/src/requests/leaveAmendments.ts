import type { Employee } from '@larkshift/domain/employees/employee';
import {
  type EmployeeRequest,
  isLeaveCategory,
  type LeaveAmendment,
} from '@larkshift/domain/requests/employeeRequest';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallerContext } from '../core/context';
import { assertMonthsOpen } from '../timesheets/closedMonths';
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

export function assertApprovedLeave({ category, status }: EmployeeRequest): void {
  if (!isLeaveCategory(category) || status !== 'approved') {
    throw new ViolationError('leave_not_approved');
  }
}

export function isLastAmendedBy(
  { amendments }: EmployeeRequest,
  caller: Employee,
  type: LeaveAmendment['type'],
): boolean {
  const amendment = amendments.at(-1);
  return amendment?.type === type && amendment.actorId === caller.id;
}

export async function storeAmendment(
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
