import type { Employee } from '@larkshift/domain/employees/employee';
import type { markMessagesReadContract } from '@larkshift/domain/messages/contracts';
import { getThreadSide } from '@larkshift/domain/messages/threadSides';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { z } from 'zod';

import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { buildUnreadQuery, loadThreadSummary } from './loadThreadSummary';

const BATCH_SIZE = 200;

/** Returns the number of messages marked. */
function markBatchRead(
  { db, caller, now }: CallerContext,
  employee: Employee,
  lastSentAt: number,
): Promise<number> {
  const readerSide = getThreadSide(employee.id, caller.id);
  // A stored sentAt has microseconds, which lastSentAt has lost.
  const query = buildUnreadQuery(db, employee, readerSide)
    .where('sentAt', '<', new Date(lastSentAt + 1))
    .limit(BATCH_SIZE);

  return db.runTransaction(async (transaction) => {
    const summary = await loadThreadSummary(db, transaction, employee);
    const { docs } = await transaction.get(query);
    if (!summary || docs.length === 0) return 0;

    for (const { ref } of docs) transaction.update(ref, { readAt: new Date(now) });
    summary[`${readerSide}UnreadCount`] -= docs.length;
    transaction.set(getCollection(db, 'messageThreads').doc(employee.id), summary);
    return docs.length;
  });
}

export async function handleMarkMessagesRead(
  context: CallerContext,
  { employeeId, lastSentAt }: z.output<typeof markMessagesReadContract.input>,
): Promise<null> {
  const { caller } = context;
  const isOwnThread = employeeId === caller.id;
  if (!isOwnThread && caller.role !== 'hr') {
    throw new ViolationError('forbidden', { role: caller.role });
  }
  const employee = isOwnThread ? caller : await loadCompanyRecord(context, 'employees', employeeId);

  let markedCount;
  do {
    markedCount = await markBatchRead(context, employee, lastSentAt);
  } while (markedCount === BATCH_SIZE);
  return null;
}
