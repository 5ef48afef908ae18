import {
  findDayViolation,
  getNeighbourRange,
} from '@larkshift/domain/corrections/findDayViolation';
import { findTimeViolation } from '@larkshift/domain/corrections/findTimeViolation';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { Violation } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { ServerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';
import { findClosedMonths } from '../timesheets/closedMonths';

/** Only reads. It ignores the request's own record, so it serves verification and approval. */
export async function findCorrectionViolation(
  context: ServerContext,
  transaction: Transaction,
  request: EmployeeRequest,
): Promise<Violation | null> {
  const { db, now } = context;
  const { companyId, employeeId, startDate: date, correction, createdAt: sentAt } = request;
  if (request.note.trim() === '') return { code: 'correction_reason_required', params: {} };

  const { startDate, endDate } = getNeighbourRange(date);
  const workDaysQuery = getCollection(db, 'workDays')
    .where('companyId', '==', companyId)
    .where('employeeId', '==', employeeId)
    .where('date', '>=', startDate)
    .where('date', '<=', endDate);
  const pendingQuery = getCollection(db, 'requests')
    .where('employeeId', '==', employeeId)
    .where('category', '==', 'correction')
    .where('startDate', '==', date)
    .where('status', '==', 'pending')
    .where('verified', '==', true);
  const [{ timezone }, [closedMonth], workDays, pendingRequests] = await Promise.all([
    loadCompany(context, companyId),
    findClosedMonths(context, transaction, { companyId, dates: [date] }),
    transaction.get(workDaysQuery).then(listRecords),
    transaction.get(pendingQuery).then(listRecords),
  ]);
  if (closedMonth) return { code: 'month_closed', params: { month: closedMonth } };

  const hasOtherPendingCorrection = pendingRequests.some(({ id }) => id !== request.id);
  return (
    (correction && findTimeViolation({ date, correction, timezone, sentAt })) ??
    findDayViolation({ date, correction, workDays, hasOtherPendingCorrection, sentAt, now })
  );
}
