import type { Notification } from '@larkshift/domain/notifications/notification';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList, type ListSection } from '@/components/ui/GroupedList';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useFormatDay } from '@/hooks/notifications/useFormatDay';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useInbox } from '@/hooks/notifications/useInbox';
import { useSession } from '@/hooks/session/useSession';

import { NotificationPrompt } from './NotificationPrompt';
import { NotificationRow } from './NotificationRow';

export function NotificationList(): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().company;
  const { permission = 'granted' } = useNotificationPermission();
  const formatDay = useFormatDay();
  const result = useInbox();

  function groupByDate(notifications: Notification[]): ListSection<Notification>[] {
    const sections: ListSection<Notification>[] = [];
    for (const notification of notifications) {
      const date = getLocalDate(notification.createdAt, timezone);
      const lastSection = sections.at(-1);
      if (lastSection?.key === date) lastSection.items.push(notification);
      else sections.push({ key: date, title: formatDay(date), items: [notification] });
    }
    return sections;
  }

  return (
    <GroupedList
      result={mapQueryResult(result, groupByDate)}
      getKey={(notification) => notification.id}
      renderRow={(notification) => <NotificationRow notification={notification} />}
      header={permission !== 'granted' && <NotificationPrompt offersSettings />}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        />
      }
      onEndReached={result.loadMore}
    />
  );
}
