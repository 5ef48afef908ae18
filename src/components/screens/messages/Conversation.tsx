import type { Employee } from '@larkshift/domain/employees/employee';
import { getThreadSide } from '@larkshift/domain/messages/threadSides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useComposer } from '@/hooks/messages/useComposer';
import { useMessages } from '@/hooks/messages/useMessages';
import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/styles/tokens';

import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';

/** The thread between `employee` and HR, from either side. */
export function Conversation({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const viewerId = useSession().employee.id;
  const side = getThreadSide(employee.id, viewerId);
  const result = useMessages(employee.id);
  const messages = result.status === 'ready' ? (result.data ?? []) : [];
  const composer = useComposer(employee.id, messages);
  const discardPrompt = useDiscardGuard(composer.hasUnsentInput);
  const isAwaitingReply = messages[0]?.senderId === viewerId;

  return (
    <Screen title={side === 'hr' ? employee.fullName : t('messages.hr')} showsOfflineNotice={false}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.conversation}>
        {messages.length > 0 || composer.outgoing ? (
          <MessageList
            messages={messages}
            outgoing={composer.outgoing}
            onLoadOlder={result.loadMore}
          />
        ) : (
          <ScrollContent>
            <QueryView result={result} skeleton={<MessageSkeleton />}>
              {() => (
                <EmptyState
                  icon="chatbubbles-outline"
                  title={t('messages.empty.title')}
                  message={t(`messages.empty.${side}`)}
                />
              )}
            </QueryView>
          </ScrollContent>
        )}
        <View style={styles.notices}>
          {!employee.active && (
            <Banner tone="warning" icon="person-outline" message={t('messages.inactiveEmployee')} />
          )}
          {isAwaitingReply && <NotificationPrompt topic="messages" />}
        </View>
        {messages.length > 0 && <OfflineNotice />}
        <MessageComposer
          composer={composer}
          label={t(side === 'hr' ? 'messages.writeMessage' : 'messages.messageHr')}
        />
      </KeyboardAvoidingView>
      {discardPrompt && (
        <ConfirmSheet
          title={t('messages.discard.title')}
          message={t('messages.discard.message')}
          confirmLabel={t('messages.discard.confirm')}
          cancelLabel={t('messages.discard.cancel')}
          isDestructive
          onConfirm={discardPrompt.discardChanges}
          onClose={discardPrompt.keepEditing}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
