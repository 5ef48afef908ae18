import type { RequestCategory, RequestDraft } from '@larkshift/domain/requests/employeeRequest';
import { toStoredFields } from '@larkshift/domain/records/storedFields';
import { type DateRange, getDateMonth } from '@larkshift/domain/time/calendarDates';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { FirebaseError } from 'firebase/app';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import type { Backend } from '@/ports/backend';

import { addRateLimitedRecord } from './addRateLimitedRecord';
import { buildScopeFilters, type EmployeeScope } from './buildScopeFilters';
import { applyDeadline } from './networkErrors';
import type { RecordFilter, RecordQuery } from './recordQuery';

export const WRITE_DEADLINE_MS = 10_000;

/** One balance exists per year, and dates span one century. */
const MAX_BALANCE_COUNT = 100;

export function buildRequestsQuery(
  employee: EmployeeScope,
  category: RequestCategory | null,
): RecordQuery<'requests'> {
  const categoryFilters: RecordFilter<'requests'>[] = category
    ? [['category', '==', category]]
    : [];
  return {
    collectionName: 'requests',
    filters: [...buildScopeFilters(employee), ...categoryFilters],
    order: ['createdAt', 'desc'],
  };
}

/** Selects the requests that have at least one date in the range. */
export function buildRequestRangeFilters(range: DateRange): RecordFilter<'requests'>[] {
  return [
    ['endDate', '>=', range.startDate],
    ['startDate', '<=', range.endDate],
  ];
}

export function buildRequestsInRangeQuery(
  employee: EmployeeScope,
  range: DateRange,
): RecordQuery<'requests'> {
  return {
    collectionName: 'requests',
    filters: [...buildScopeFilters(employee), ...buildRequestRangeFilters(range)],
  };
}

export function buildLeaveBalancesQuery(employee: EmployeeScope): RecordQuery<'leaveBalances'> {
  return {
    collectionName: 'leaveBalances',
    filters: buildScopeFilters(employee),
    limit: MAX_BALANCE_COUNT,
  };
}

export function buildPayrollPeriodsInRangeQuery(
  companyId: string,
  { startDate, endDate }: DateRange,
): RecordQuery<'payrollPeriods'> {
  return {
    collectionName: 'payrollPeriods',
    filters: [
      ['companyId', '==', companyId],
      ['month', '>=', getDateMonth(startDate)],
      ['month', '<=', getDateMonth(endDate)],
    ],
  };
}

/** Has no deadline: the SDK keeps the write through a lost connection and commits it later. */
export async function createRequest(
  backend: Backend,
  owner: EmployeeScope,
  draft: RequestDraft,
): Promise<void> {
  await addRateLimitedRecord(backend, owner.id, 'requests', {
    ...toStoredFields(draft),
    companyId: owner.companyId,
    employeeId: owner.id,
    status: 'pending',
    verified: false,
    createdAt: serverTimestamp(),
  });
}

export async function cancelRequest({ db }: Backend, requestId: string): Promise<void> {
  try {
    const write = updateDoc(doc(db, 'requests', requestId), { status: 'cancelled' });
    await applyDeadline(write, WRITE_DEADLINE_MS);
  } catch (error) {
    // The security rules deny the owner's update once an approver has decided the request.
    const isDenied = error instanceof FirebaseError && error.code === 'permission-denied';
    throw isDenied ? new ViolationError('request_not_pending') : error;
  }
}
