import type { Employee } from '@larkshift/domain/employees/employee';
import type { AttachmentFields } from '@larkshift/domain/files/storedFile';
import { getThreadSide } from '@larkshift/domain/messages/threadSides';
import { serverTimestamp } from 'firebase/firestore';

import type { Backend } from '@/ports/backend';

import { addRateLimitedRecord } from './addRateLimitedRecord';
import { buildScopeFilters } from './buildScopeFilters';
import type { RecordQuery } from './recordQuery';

const MAX_UNREAD_THREAD_COUNT = 100;

type ThreadOwner = Pick<Employee, 'id' | 'companyId'>;

export function buildMessagesQuery(owner: ThreadOwner): RecordQuery<'messages'> {
  return {
    collectionName: 'messages',
    filters: buildScopeFilters(owner),
    order: ['sentAt', 'desc'],
  };
}

export function buildThreadQuery(owner: ThreadOwner): RecordQuery<'messageThreads'> {
  return { collectionName: 'messageThreads', filters: buildScopeFilters(owner), limit: 1 };
}

export function buildCompanyThreadsQuery(companyId: string): RecordQuery<'messageThreads'> {
  return {
    collectionName: 'messageThreads',
    filters: [['companyId', '==', companyId]],
    order: ['lastMessageAt', 'desc'],
  };
}

export function buildUnreadThreadsQuery(companyId: string): RecordQuery<'messageThreads'> {
  return {
    collectionName: 'messageThreads',
    filters: [
      ['companyId', '==', companyId],
      ['hrUnreadCount', '>', 0],
    ],
    limit: MAX_UNREAD_THREAD_COUNT,
  };
}

/**
 * Resolves with the message's id. It has no deadline: on a stalled connection the SDK keeps the
 * write and commits it later, so reporting a failure would lead to a duplicate.
 */
export function sendMessage(
  backend: Backend,
  sender: Employee,
  fields: AttachmentFields & { employeeId: string; body: string },
): Promise<string> {
  return addRateLimitedRecord(backend, sender.id, 'messages', {
    ...fields,
    companyId: sender.companyId,
    senderId: sender.id,
    senderName: sender.fullName,
    fromRole: getThreadSide(fields.employeeId, sender.id),
    sentAt: serverTimestamp(),
    readAt: null,
  });
}
