import type { MessageThread } from '@larkshift/domain/messages/message';
import { getUnreadMessageCount } from '@larkshift/domain/messages/threadSides';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatUnreadLabel } from '@/hooks/notifications/formatUnreadLabel';
import { useSession } from '@/hooks/session/useSession';

import { InboxRowStatus } from '../notifications/InboxRowStatus';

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
        <InboxRowStatus
          timeLabel={timeLabel}
          unreadMark={unreadCount > 0 ? <Badge label={String(unreadCount)} tone="primary" /> : null}
        />
      }
      onPress={() => router.push(`/admin/messages/${employeeId}`)}
    >
      <Text variant="detail" color={unreadCount > 0 ? 'text' : 'muted'} numberOfLines={2}>
        {summary}
      </Text>
    </ListRow>
  );
}
