import { useDocumentCacheSync } from '@/hooks/documents/useDocumentCacheSync';
import { useNotificationDelivery } from '@/hooks/notifications/useNotificationDelivery';
import { useReminderSchedule } from '@/hooks/reminders/useReminderSchedule';
import { useSessionSync } from '@/hooks/session/useSessionSync';

/** Runs for the whole session. It is a leaf, so that its updates render no screen. */
export function BackgroundTasks(): null {
  useSessionSync();
  useNotificationDelivery();
  useReminderSchedule();
  useDocumentCacheSync();
  return null;
}
