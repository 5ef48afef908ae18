import { buildTimeline, type TimelineEntry } from '@larkshift/domain/messages/buildTimeline';
import type { Message } from '@larkshift/domain/messages/message';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { MessageDraft } from '@/hooks/messages/useComposer';
import { useFormatDay } from '@/hooks/notifications/useFormatDay';
import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/styles/tokens';

import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { MessageRow } from './MessageRow';
import { OutgoingMessage } from './OutgoingMessage';

interface MessageListProps {
  /** Newest first. */
  messages: Message[];
  outgoing: MessageDraft | null;
  onLoadOlder: () => void;
}

/** A FlatList, because FlashList 2.0 cannot be inverted. */
export function MessageList({ messages, outgoing, onLoadOlder }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { employee: viewer, company } = useSession();
  const { timezone } = company;
  const formatDay = useFormatDay();
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const timeline = useMemo(() => buildTimeline(messages, timezone), [messages, timezone]);
  const isAwaitingReply = messages[0]?.senderId === viewer.id;

  useEffect(() => {
    if (outgoing) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [outgoing]);

  return (
    <FlatList
      ref={listRef}
      aria-label={t('messages.conversation')}
      inverted
      data={timeline}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => <MessageRow entry={item} dateLabel={formatDay(item.date)} />}
      ListHeaderComponent={
        <>
          {outgoing && <OutgoingMessage draft={outgoing} />}
          {isAwaitingReply && <NotificationPrompt topic="messages" />}
        </>
      }
      onEndReached={onLoadOlder}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so flex-end puts a short thread at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
});
