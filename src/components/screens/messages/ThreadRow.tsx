import type { MessageThread } from '@larkshift/domain/messages/message';
import { getUnreadMessageCount } from '@larkshift/domain/messages/threadSides';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatUnreadLabel } from '@/hooks/notifications/formatUnreadLabel';
import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/styles/tokens';

interface ThreadRowProps {
  thread: MessageThread;
  timeLabel: string;
}

export function ThreadRow({ thread, timeLabel }: ThreadRowProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = getUnreadMessageCount(thread, useSession().employee.id);
  const { employeeId, employeeName, lastMessagePreview: preview } = thread;
  const summary =
    thread.lastMessageFromRole === 'hr' ? t('messages.fromHrPreview', { preview }) : preview;
  const labelParts = [formatUnreadLabel(t, employeeName, unreadCount), summary, timeLabel];
  return (
    <ListRow
      leading={<Avatar fullName={employeeName} />}
      title={employeeName}
      accessibilityLabel={labelParts.join(', ')}
      showsChevron={false}
      trailing={
        <View style={styles.status}>
          <Text variant="detail" color={unreadCount > 0 ? 'primary' : 'muted'} tabular>
            {timeLabel}
          </Text>
          {unreadCount > 0 && <Badge label={String(unreadCount)} tone="primary" />}
        </View>
      }
      onPress={() => router.push(`/admin/messages/${employeeId}`)}
    >
      <Text variant="detail" color={unreadCount > 0 ? 'text' : 'muted'} numberOfLines={2}>
        {summary}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.xs, paddingTop: 2 },
});
