import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationList } from '@/components/screens/notifications/NotificationList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { showError } from '@/hooks/feedback/outcomeFeedback';
import { useMarkNotificationsRead, useUnreadNotifications } from '@/hooks/notifications/useInbox';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const unreadIds = useUnreadNotifications().map(({ id }) => id);
  const markRead = useMarkNotificationsRead();
  return (
    <Screen
      title={t('notifications.title')}
      action={
        unreadIds.length > 0 && (
          <IconButton
            icon="checkmark-done-outline"
            label={t('notifications.markAllRead')}
            disabled={markRead.isPending}
            onPress={() => markRead.mutate(unreadIds, { onError: showError })}
          />
        )
      }
    >
      <NotificationList />
    </Screen>
  );
}
