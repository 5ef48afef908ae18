import { isDeepStrictEqual } from 'node:util';

import { sumVacationDays } from '@larkshift/domain/requests/calculateLeaveBalance';
import { type EmployeeRequest, isActiveLeave } from '@larkshift/domain/requests/employeeRequest';
import type { LeaveRecords } from '@larkshift/domain/requests/leaveRecords';
import { recountLeave } from '@larkshift/domain/requests/recountLeave';
import { getWorkCalendar } from '@larkshift/domain/requests/workCalendar';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { markPresenceStale } from '../presence/presenceWrites';
import { sendRequestNotification } from './sendRequestNotification';

interface LeaveChange {
  /** Loaded for `dates`. */
  records: LeaveRecords;
  /** The dates to count again. */
  dates: string[];
  /** The new state of a request. Omit it when the employee's calendar has changed. */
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
  // Only a change of holidays, weekdays or center decides again whether a date is a working date.
  const { employee, holidays } = records;
  const calendar = getWorkCalendar(changedRequest ? records : { employee, holidays });
  const recount = { dates, calendar, requests: requests.filter(isActiveLeave) };

  const recountedRequests = requests.map((request) => {
    // A changed request affects no other, except that sick leave gives back vacation days.
    const isAffected =
      !changedRequest || request === changedRequest || request.category === 'vacation';
    const recounted =
      isAffected && isActiveLeave(request) ? recountLeave(request, recount) : request;
    const { id: requestId, category, days } = recounted;
    if (request === changedRequest || !isDeepStrictEqual(request, recounted)) {
      transaction.set(getCollection(context.db, 'requests').doc(requestId), recounted);
    }
    if (request !== changedRequest && days !== request.days) {
      const content = { type: 'leave_recounted', requestId, category, days } as const;
      sendRequestNotification(context, transaction, employee, content);
    }
    return recounted;
  });

  // Presence shows approved leave only. A revoked request is approved in its stored version.
  const storedRequest = records.requests.find(({ id }) => id === changedRequest?.id);
  const affectedRequests = changedRequest ? [storedRequest, changedRequest] : requests;
  if (affectedRequests.some((request) => request?.status === 'approved')) {
    const { companyId, id: employeeId } = employee;
    markPresenceStale(context, transaction, { companyId, employeeId });
  }

  // Written even when unchanged: the write serializes concurrent changes to one employee's leave.
  for (const balance of records.balances) {
    transaction.set(getCollection(context.db, 'leaveBalances').doc(balance.id), {
      ...balance,
      ...sumVacationDays(recountedRequests, balance.year),
    });
  }
}
