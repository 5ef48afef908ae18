import { SECOND_MS } from '@larkshift/domain/time/durations';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { MessageDraft } from '@/hooks/messages/useComposer';

import { MessageBubble } from './MessageBubble';

const SLOW_SEND_THRESHOLD_MS = 10 * SECOND_MS;

export function OutgoingMessage({ draft: { body, file } }: { draft: MessageDraft }): ReactNode {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_SEND_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <MessageBubble
      body={body}
      isOutgoing
      attachment={
        file && (
          <ListRow
            title={file.name}
            leading={<IconTile icon="cloud-upload-outline" tone="primary" />}
          />
        )
      }
      caption={t(isSlow ? 'messages.stillSending' : 'messages.sending')}
    />
  );
}
