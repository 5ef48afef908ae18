import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useMessagesLink } from '@/hooks/messages/useMessagesLink';
import { formatUnreadLabel } from '@/hooks/notifications/formatUnreadLabel';
import { useUnreadNotifications } from '@/hooks/notifications/useInbox';

/** For the `actions` of a TabScreen. */
export function InboxButtons(): ReactNode {
  const { t } = useTranslation();
  const messagesLink = useMessagesLink();
  const unreadNotificationCount = useUnreadNotifications().length;
  return (
    <>
      <IconButton
        isOnHeader
        icon="chatbubble-outline"
        label={formatUnreadLabel(t, t('messages.title'), messagesLink.unreadCount)}
        count={messagesLink.unreadCount}
        onPress={() => router.push(messagesLink.path)}
      />
      <IconButton
        isOnHeader
        icon="notifications-outline"
        label={formatUnreadLabel(t, t('notifications.title'), unreadNotificationCount)}
        count={unreadNotificationCount}
        onPress={() => router.push('/notifications')}
      />
    </>
  );
}
