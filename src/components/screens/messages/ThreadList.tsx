import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { useThreads } from '@/hooks/messages/useThreads';
import { useFormatDay } from '@/hooks/notifications/useFormatDay';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';

import { ThreadRow } from './ThreadRow';

export function ThreadList({ onStartThread }: { onStartThread: () => void }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().company;
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const today = useToday();
  const result = useThreads();

  function formatTimeOrDay(at: number): string {
    const date = getLocalDate(at, timezone);
    return date === today ? formatTime(at) : formatDay(date);
  }

  return (
    <GroupedList
      result={mapQueryResult(result, (items) => [{ key: 'threads', items }])}
      getKey={(thread) => thread.id}
      renderRow={(thread) => (
        <ThreadRow thread={thread} timeLabel={formatTimeOrDay(thread.lastMessageAt)} />
      )}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('messages.empty.title')}
          message={t('messages.empty.inbox')}
          action={{ label: t('messages.writeMessage'), icon: 'add', onPress: onStartThread }}
        />
      }
      onEndReached={result.loadMore}
    />
  );
}
