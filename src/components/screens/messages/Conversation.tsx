import type { Employee } from '@larkshift/domain/employees/employee';
import { getThreadSide } from '@larkshift/domain/messages/threadSides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { useComposer } from '@/hooks/messages/useComposer';
import { useMessages } from '@/hooks/messages/useMessages';
import { useSession } from '@/hooks/session/useSession';

import { ConversationPlaceholder } from './ConversationPlaceholder';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

/** The thread between `employee` and HR, from either side. */
export function Conversation({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const side = getThreadSide(employee.id, useSession().employee.id);
  const result = useMessages(employee.id);
  const messages = result.status === 'ready' ? (result.data ?? []) : [];
  const composer = useComposer(employee.id, messages);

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
          <ConversationPlaceholder result={result} side={side} />
        )}
        {messages.length > 0 && !composer.error && <OfflineNotice />}
        <MessageComposer
          composer={composer}
          label={t(side === 'hr' ? 'messages.writeMessage' : 'messages.messageHr')}
        >
          {!employee.active && (
            <Banner tone="warning" icon="person-outline" message={t('messages.inactiveEmployee')} />
          )}
        </MessageComposer>
      </KeyboardAvoidingView>
      <DiscardGuard
        hasUnsavedChanges={composer.hasUnsentInput}
        texts={{
          title: t('messages.discard.title'),
          message: t('messages.discard.message'),
          confirmLabel: t('messages.discard.confirm'),
          cancelLabel: t('messages.discard.cancel'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ conversation: { flex: 1 } });
