import type { Employee } from '@larkshift/domain/employees/employee';
import type { Message, MessageThread } from '@larkshift/domain/messages/message';
import type { ThreadSide } from '@larkshift/domain/messages/threadSides';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';

const MAX_PREVIEW_LENGTH = 120;

/** Firestore bills a count of up to 1,000 records as one read. */
const MAX_UNREAD_COUNT = 1000;

function buildThreadQuery(db: Firestore, { id, companyId }: Employee): Query<Message> {
  return getCollection(db, 'messages')
    .where('companyId', '==', companyId)
    .where('employeeId', '==', id)
    .orderBy('sentAt', 'desc');
}

export function buildUnreadQuery(
  db: Firestore,
  employee: Employee,
  readerSide: ThreadSide,
): Query<Message> {
  return buildThreadQuery(db, employee)
    .where('fromRole', '==', readerSide === 'hr' ? 'employee' : 'hr')
    .where('readAt', '==', null);
}

function buildPreview({ body, attachmentName }: Message): string {
  const text = body.replace(/\s+/g, ' ').trim() || (attachmentName ?? '');
  // Slicing by code point never splits a surrogate pair.
  return [...text].slice(0, MAX_PREVIEW_LENGTH).join('');
}

/** Computes the summary from the messages, in three reads. Returns null for an empty thread. */
export async function loadThreadSummary(
  db: Firestore,
  transaction: Transaction,
  employee: Employee,
): Promise<MessageThread | null> {
  const countUnread = async (readerSide: ThreadSide): Promise<number> => {
    const query = buildUnreadQuery(db, employee, readerSide).limit(MAX_UNREAD_COUNT);
    return (await transaction.get(query.count())).data().count;
  };
  const [lastMessage] = listRecords(await transaction.get(buildThreadQuery(db, employee).limit(1)));
  if (!lastMessage) return null;

  const [employeeUnreadCount, hrUnreadCount] = await Promise.all([
    countUnread('employee'),
    countUnread('hr'),
  ]);
  return {
    id: employee.id,
    companyId: employee.companyId,
    employeeId: employee.id,
    employeeName: employee.fullName,
    lastMessagePreview: buildPreview(lastMessage),
    lastMessageFromRole: lastMessage.fromRole,
    lastMessageAt: lastMessage.sentAt,
    employeeUnreadCount,
    hrUnreadCount,
  };
}
