import type { Notification } from '@larkshift/domain/notifications/notification';
import { router } from 'expo-router';

/** Returns the route of the notification's subject. */
export function getNotificationPath({ employeeId, content }: Notification): string {
  switch (content.type) {
    case 'document_added':
      return `/documents/${content.documentId}`;
    case 'shifts_changed':
      return `/shifts?date=${content.startDate}`;
    case 'message_received':
      return content.threadEmployeeId === employeeId
        ? '/messages'
        : `/admin/messages/${content.threadEmployeeId}`;
    default:
      return `/requests/${content.requestId}`;
  }
}

export function openNotificationPath(path: string): void {
  const isTabPath = path === '/' || path.startsWith('/shifts');
  // From a pushed screen, navigate() would push a second copy of the tabs.
  if (isTabPath && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
