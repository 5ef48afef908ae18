import { randomUUID } from 'node:crypto';

import type { Employee } from '@larkshift/domain/employees/employee';
import type { NotificationContent } from '@larkshift/domain/notifications/notification';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';

/** Commits with the state change that it reports, so a repeated call finds nothing to report. */
export function sendRequestNotification(
  { pushSender, now }: ServerContext,
  transaction: Transaction,
  recipient: Pick<Employee, 'id' | 'companyId'>,
  content: NotificationContent,
): void {
  pushSender.send(transaction, {
    id: randomUUID(),
    companyId: recipient.companyId,
    employeeId: recipient.id,
    content,
    createdAt: now,
  });
}
