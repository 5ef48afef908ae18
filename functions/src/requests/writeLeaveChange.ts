import { isDeepStrictEqual } from 'node:util';

import { sumVacationDays } from '@larkshift/domain/requests/calculateLeaveBalance';
import { type EmployeeRequest, isActiveLeave } from '@larkshift/domain/requests/employeeRequest';
import type { LeaveRecords } from '@larkshift/domain/requests/leaveRecords';
import { recountLeave } from '@larkshift/domain/requests/recountLeave';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { sendRequestNotification } from './sendRequestNotification';

interface LeaveChange {
  /** Loaded for `dates`. */
  records: LeaveRecords;
  /** The dates to count again. */
  dates: string[];
  /** The new state of a request, to store together with its effects. */
  changedRequest?: EmployeeRequest;
}

/** Stores the changed request, every other request whose count changes, and the balances. */
export function writeLeaveChange(
  context: ServerContext,
  transaction: Transaction,
  { records, dates, changedRequest }: LeaveChange,
): void {
  const otherRequests = records.requests.filter(({ id }) => id !== changedRequest?.id);
  const requests = changedRequest ? [...otherRequests, changedRequest] : otherRequests;
  const nextRecords = { ...records, requests: requests.filter(isActiveLeave) };
  // A recount applies the current weekdays, and only decided sick leave affects other requests.
  const recountsOtherRequests =
    !changedRequest || (changedRequest.category === 'sick' && changedRequest.status !== 'pending');

  const recountedRequests = requests.map((request) => {
    const needsRecount =
      isActiveLeave(request) && (request === changedRequest || recountsOtherRequests);
    const recounted = needsRecount ? recountLeave(nextRecords, request, dates) : request;
    const { id: requestId, category, days } = recounted;
    if (request === changedRequest || !isDeepStrictEqual(request, recounted)) {
      transaction.set(getCollection(context.db, 'requests').doc(requestId), recounted);
    }
    if (request !== changedRequest && days !== request.days) {
      const content = { type: 'leave_recounted', requestId, category, days } as const;
      sendRequestNotification(context, transaction, records.employee, content);
    }
    return recounted;
  });

  // Written even when unchanged: the write serializes concurrent changes to one employee's leave.
  for (const balance of records.balances) {
    transaction.set(getCollection(context.db, 'leaveBalances').doc(balance.id), {
      ...balance,
      ...sumVacationDays(recountedRequests, balance.year),
    });
  }
}
