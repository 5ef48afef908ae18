import { createHash } from 'node:crypto';

import type { Employee } from '@larkshift/domain/employees/employee';
import type { Message } from '@larkshift/domain/messages/message';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { ServerContext } from '../core/context';
import { buildActiveHrQuery } from '../employees/buildActiveHrQuery';
import { enforceWriteLimit } from '../employees/enforceWriteLimit';
import { loadThreadSummary } from './loadThreadSummary';

/** The sender chooses messageId, so it is hashed to keep the result within an id's length. */
function getNotificationId(messageId: string, recipientId: string): string {
  return createHash('sha256').update(`message/${messageId}/${recipientId}`).digest('hex');
}

async function loadRecipients(
  db: Firestore,
  message: Message,
  employee: Employee,
): Promise<Employee[]> {
  if (message.fromRole === 'hr') return employee.active ? [employee] : [];
  return listRecords(await buildActiveHrQuery(db, employee.companyId).get());
}

async function findUnnotifiedIds(
  db: Firestore,
  transaction: Transaction,
  message: Message,
  recipients: Employee[],
): Promise<string[]> {
  const recipientIds = recipients.map(({ id }) => id).filter((id) => id !== message.senderId);
  if (recipientIds.length === 0) return [];
  const notifications = getCollection(db, 'notifications');
  const snapshots = await transaction.getAll(
    ...recipientIds.map((id) => notifications.doc(getNotificationId(message.id, id))),
  );
  return recipientIds.filter((_, index) => !snapshots[index]?.exists);
}

/** Recomputes the thread's summary, notifies each recipient once, and limits the sender's rate. */
export async function handleMessageWritten(
  context: ServerContext,
  messageId: string,
): Promise<void> {
  const { db, pushSender, now } = context;
  const message = (await getCollection(db, 'messages').doc(messageId).get()).data();
  // markMessagesRead writes readAt together with a summary that includes this message.
  if (!message || message.readAt !== null) return;

  const { companyId, employeeId, senderId, senderName } = message;
  const employee = (await getCollection(db, 'employees').doc(employeeId).get()).data();
  if (!employee) return;
  const recipients = await loadRecipients(db, message, employee);

  await db.runTransaction(async (transaction) => {
    const summary = await loadThreadSummary(db, transaction, employee);
    const recipientIds = await findUnnotifiedIds(db, transaction, message, recipients);

    if (summary) transaction.set(getCollection(db, 'messageThreads').doc(employeeId), summary);
    for (const recipientId of recipientIds) {
      pushSender.send(transaction, {
        id: getNotificationId(messageId, recipientId),
        companyId,
        employeeId: recipientId,
        content: { type: 'message_received', threadEmployeeId: employeeId, senderName },
        createdAt: now,
      });
    }
  });
  await enforceWriteLimit(context, 'messages', { companyId, authorId: senderId });
}
