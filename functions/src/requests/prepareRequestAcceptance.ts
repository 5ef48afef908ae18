import type { Employee } from '@larkshift/domain/employees/employee';
import { type EmployeeRequest, isLeaveCategory } from '@larkshift/domain/requests/employeeRequest';
import { findDocumentationViolation } from '@larkshift/domain/requests/findDocumentationViolation';
import {
  findLeaveRangeViolation,
  findLeaveViolation,
} from '@larkshift/domain/requests/findLeaveViolation';
import { getWorkCalendar } from '@larkshift/domain/requests/workCalendar';
import { listDates } from '@larkshift/domain/time/calendarDates';
import { assertNoViolation } from '@larkshift/domain/violations/assertNoViolation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { findCorrectionViolation } from '../corrections/findCorrectionViolation';
import { prepareCorrectionApproval } from '../corrections/prepareCorrectionApproval';
import { findClosedMonths } from '../timesheets/closedMonths';
import { loadLeaveRecords } from './loadLeaveRecords';
import { writeLeaveChange } from './writeLeaveChange';

interface Acceptance {
  owner: Employee;
  /** In the state to store: verified, and either pending or approved. */
  request: EmployeeRequest;
  /**
   * A new request competes with pending leave. An approval does not: when a balance has shrunk
   * below two pending requests, each would otherwise block the other.
   */
  isNew: boolean;
}

async function prepareLeaveAcceptance(
  context: ServerContext,
  transaction: Transaction,
  { owner, request, isNew }: Acceptance,
): Promise<() => void> {
  assertNoViolation(findLeaveRangeViolation(request));
  const dates = listDates(request);
  const [records, closedMonths] = await Promise.all([
    loadLeaveRecords(context, transaction, owner, dates),
    findClosedMonths(context, transaction, { companyId: owner.companyId, dates }),
  ]);
  const requests = records.requests.filter(({ status }) => isNew || status === 'approved');
  const calendar = getWorkCalendar(records);
  assertNoViolation(findLeaveViolation({ ...records, requests, closedMonths }, request, calendar));
  return () => writeLeaveChange(context, transaction, { records, dates, changedRequest: request });
}

/**
 * Throws ViolationError when the request breaks a rule of its category. It only reads; the
 * returned function stores the request and its effects.
 */
export async function prepareRequestAcceptance(
  context: ServerContext,
  transaction: Transaction,
  acceptance: Acceptance,
): Promise<() => void> {
  const { request } = acceptance;
  if (isLeaveCategory(request.category)) {
    return prepareLeaveAcceptance(context, transaction, acceptance);
  }

  const isCorrection = request.category === 'correction';
  assertNoViolation(
    isCorrection
      ? await findCorrectionViolation(context, transaction, request)
      : findDocumentationViolation(request),
  );
  const writeCorrection =
    isCorrection && request.status === 'approved'
      ? await prepareCorrectionApproval(context, transaction, request)
      : null;
  return () => {
    transaction.set(getCollection(context.db, 'requests').doc(request.id), request);
    writeCorrection?.();
  };
}
