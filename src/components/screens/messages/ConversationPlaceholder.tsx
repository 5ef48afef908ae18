import type { Message } from '@larkshift/domain/messages/message';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { QueryResult } from '@/hooks/queries/queryResult';

import { MessageSkeleton } from './MessageSkeleton';

interface ConversationPlaceholderProps {
  result: QueryResult<unknown>;
  side: Message['fromRole'];
}

/** The loading, offline, error or empty state of a thread. */
export function ConversationPlaceholder({ result, side }: ConversationPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  return (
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
  );
}
