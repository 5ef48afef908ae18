import {
  type ClockTap,
  recordClockEventsContract,
  type RecordClockEventsOutput,
} from '@larkshift/domain/clock/contracts';
import type { Employee } from '@larkshift/domain/employees/employee';
import { ViolationError } from '@larkshift/domain/violations/violation';

import type { Dependencies } from '@/ports/dependencies';

import { AUTH_TIMEOUT_MS } from './auth.service';
import { buildScopeFilters } from './buildScopeFilters';
import { callFunction } from './callFunction';
import { applyDeadline, UnreachableError } from './networkErrors';
import type { RecordQuery } from './recordQuery';

const MAX_RECENT_EVENT_COUNT = 200;
const MAX_PROBLEM_RECORD_COUNT = 50;

export function buildRecentClockEventsQuery(
  employee: Employee,
  startDate: string,
): RecordQuery<'clockEvents'> {
  return {
    collectionName: 'clockEvents',
    filters: [...buildScopeFilters(employee), ['workDate', '>=', startDate]],
    order: ['workDate', 'desc'],
    limit: MAX_RECENT_EVENT_COUNT,
    savedAs: 'recent',
  };
}

export function buildRecentRejectionsQuery(
  employee: Employee,
  minReceivedAt: number,
): RecordQuery<'rejectedClockEvents'> {
  return {
    collectionName: 'rejectedClockEvents',
    filters: [...buildScopeFilters(employee), ['receivedAt', '>=', new Date(minReceivedAt)]],
    order: ['receivedAt', 'desc'],
    limit: MAX_PROBLEM_RECORD_COUNT,
    savedAs: 'recent',
  };
}

/** Month close refuses such a day, so these never accumulate and need no date range. */
export function buildUnclosedWorkDaysQuery(employee: Employee): RecordQuery<'workDays'> {
  return {
    collectionName: 'workDays',
    filters: [...buildScopeFilters(employee), ['hasUnclosedSession', '==', true]],
    limit: MAX_PROBLEM_RECORD_COUNT,
    savedAs: 'unclosed',
  };
}

export function buildPendingCorrectionsQuery(employee: Employee): RecordQuery<'requests'> {
  return {
    collectionName: 'requests',
    filters: [
      ...buildScopeFilters(employee),
      ['category', '==', 'correction'],
      ['status', '==', 'pending'],
    ],
    limit: MAX_PROBLEM_RECORD_COUNT,
    savedAs: 'pendingCorrections',
  };
}

export async function sendClockTaps(
  { backend, getDeviceTime }: Pick<Dependencies, 'backend' | 'getDeviceTime'>,
  employeeId: string,
  events: ClockTap[],
): Promise<RecordClockEventsOutput> {
  await applyDeadline(backend.auth.authStateReady(), AUTH_TIMEOUT_MS);
  const user = backend.auth.currentUser;
  if (user?.uid !== employeeId) throw new ViolationError('session_expired');

  // The server counts any wait after sentAt as network time, so the token is fetched first.
  await applyDeadline(user.getIdToken(), AUTH_TIMEOUT_MS);
  try {
    const input = { employeeId, sentAt: getDeviceTime(), events };
    return await callFunction(backend, recordClockEventsContract, input);
  } catch (error) {
    // The SDK judges a token's expiry by the phone's clock, so it can keep an expired one.
    if (error instanceof UnreachableError && error.message === 'functions/unauthenticated') {
      await applyDeadline(user.getIdToken(true), AUTH_TIMEOUT_MS);
    }
    throw error;
  }
}
