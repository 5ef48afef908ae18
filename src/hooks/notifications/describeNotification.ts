import type { NotificationContent } from '@larkshift/domain/notifications/notification';
import type { TFunction } from 'i18next';

/** A system notification can show on the lock screen, so it never quotes a message. */
export function describeNotification(
  t: TFunction,
  content: NotificationContent,
): { title: string; body: string } {
  const title = t(`notifications.titles.${content.type}`);
  if (content.type === 'shifts_changed') {
    const { change, startDate } = content;
    return { title, body: t(`notifications.shiftChanges.${change}`, { startDate }) };
  }
  const category = 'category' in content ? t(`common.categories.${content.category}`) : '';
  const days = 'days' in content ? t('common.dayCount', { count: content.days }) : '';
  const replace = { ...content, category, days };
  return { title, body: t(`notifications.bodies.${content.type}`, { replace }) };
}
