import type { TFunction } from 'i18next';

/** Adds the count that a badge shows to a control's accessibility label. */
export function formatUnreadLabel(t: TFunction, label: string, count: number): string {
  return count > 0 ? t('notifications.unreadLabel', { label, count }) : label;
}
