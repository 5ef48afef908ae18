import type { Notification } from '@larkshift/domain/notifications/notification';
import { selectUndeliveredNotifications } from '@larkshift/domain/notifications/selectUndeliveredNotifications';
import { SECOND_MS } from '@larkshift/domain/time/durations';
import { onAuthStateChanged } from 'firebase/auth';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import type { Backend } from '@/ports/backend';

import { applyDeadline } from './networkErrors';
import { type RecordQuery, subscribeToRecords } from './recordQuery';

const MAX_UNREAD_COUNT = 200;
const WRITE_TIMEOUT_MS = 20 * SECOND_MS;

export function buildNotificationsQuery(employeeId: string): RecordQuery<'notifications'> {
  return {
    collectionName: 'notifications',
    filters: [['employeeId', '==', employeeId]],
    order: ['createdAt', 'desc'],
  };
}

export function buildUnreadNotificationsQuery(employeeId: string): RecordQuery<'notifications'> {
  const query = buildNotificationsQuery(employeeId);
  return { ...query, filters: [...query.filters, ['readAt', '==', null]], limit: MAX_UNREAD_COUNT };
}

export function markNotificationsRead({ db }: Backend, ids: string[]): Promise<void> {
  const batch = writeBatch(db);
  for (const id of ids) batch.update(doc(db, 'notifications', id), { readAt: serverTimestamp() });
  return applyDeadline(batch.commit(), WRITE_TIMEOUT_MS);
}

/** Holds the ids of the notifications that a listener has already seen. */
export interface DeliveryLog {
  readIds(employeeId: string): Promise<string[]>;
  writeIds(employeeId: string, ids: string[]): Promise<void>;
}

/** Calls `handler` once for each unread notification of the signed-in user that is not in `log`. */
export function subscribeToNewNotifications(
  { auth, db }: Backend,
  log: DeliveryLog,
  handler: (notification: Notification) => void,
): () => void {
  let isCancelled = false;
  let unsubscribeFromRecords: (() => void) | undefined;
  const logError = (error: unknown): void => console.warn('Notification delivery failed', error);

  async function startListener(employeeId: string): Promise<void> {
    let knownIds = await log.readIds(employeeId);
    if (isCancelled) return;
    unsubscribeFromRecords = subscribeToRecords(
      db,
      // The inbox badge runs the same query, so the SDK serves both from one listener.
      buildUnreadNotificationsQuery(employeeId),
      (notifications) => {
        selectUndeliveredNotifications(notifications, knownIds).forEach((notification) =>
          handler(notification),
        );
        // Earlier ids are kept, because a failed write of readAt returns a record to the result.
        const ids = new Set([...notifications.map(({ id }) => id), ...knownIds]);
        knownIds = [...ids].slice(0, MAX_UNREAD_COUNT);
        log.writeIds(employeeId, knownIds).catch(logError);
      },
      logError,
    );
  }

  // A restored session renders before Firebase Auth has loaded its user.
  const unsubscribeFromAuth = onAuthStateChanged(auth, (user) => {
    unsubscribeFromRecords?.();
    if (user) startListener(user.uid).catch(logError);
  });

  return () => {
    isCancelled = true;
    unsubscribeFromAuth();
    unsubscribeFromRecords?.();
  };
}
