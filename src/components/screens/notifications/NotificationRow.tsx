import type {
  Notification,
  NotificationContent,
} from '@larkshift/domain/notifications/notification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { describeNotification } from '@/hooks/notifications/describeNotification';
import { getNotificationPath, openNotificationPath } from '@/hooks/notifications/notificationPaths';
import { useFormatters } from '@/hooks/time/useFormatters';
import type { Tone } from '@/styles/colors';
import { createStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';

import { InboxRowStatus } from './InboxRowStatus';

const APPEARANCES: Record<NotificationContent['type'], { icon: IconName; tone: Tone }> = {
  request_pending: { icon: 'file-tray-outline', tone: 'warning' },
  request_approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  request_declined: { icon: 'close-circle-outline', tone: 'danger' },
  request_filed: { icon: 'create-outline', tone: 'info' },
  leave_shortened: { icon: 'cut-outline', tone: 'warning' },
  leave_revoked: { icon: 'arrow-undo-outline', tone: 'danger' },
  leave_recounted: { icon: 'calculator-outline', tone: 'info' },
  document_added: { icon: 'document-text-outline', tone: 'info' },
  shifts_changed: { icon: 'calendar-outline', tone: 'warning' },
  message_received: { icon: 'chatbubble-outline', tone: 'primary' },
};

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, body } = describeNotification(t, notification.content);
  const time = useFormatters().formatTime(notification.createdAt);
  const isUnread = notification.readAt === null;
  const labelParts = [title, body, time, isUnread && t('notifications.unread')];
  return (
    <ListRow
      leading={<IconTile {...APPEARANCES[notification.content.type]} />}
      title={title}
      subtitle={body}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      showsChevron={false}
      trailing={
        <InboxRowStatus
          timeLabel={time}
          unreadMark={isUnread ? <View style={styles.dot} /> : null}
        />
      }
      onPress={() => openNotificationPath(getNotificationPath(notification))}
    />
  );
}

const useStyles = createStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
