import type { Notification } from './notification';

/** After a long absence only the newest are announced. The inbox lists all of them. */
const MAX_DELIVERY_COUNT = 5;

/** Takes notifications newest first, and returns those to announce, oldest first. */
export function selectUndeliveredNotifications(
  notifications: Notification[],
  knownIds: readonly string[],
): Notification[] {
  return notifications
    .filter(({ id, readAt }) => readAt === null && !knownIds.includes(id))
    .slice(0, MAX_DELIVERY_COUNT)
    .reverse();
}
