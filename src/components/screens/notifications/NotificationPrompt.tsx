import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useDependencies } from '@/hooks/useDependencies';

interface NotificationPromptProps {
  topic?: 'general' | 'requests' | 'messages' | 'reminders';
  /** After a refusal, offers the system settings. Without it, a refusal hides the prompt. */
  offersSettings?: boolean;
}

/** Asks for the permission where its benefit is evident. Renders nothing once it is granted. */
export function NotificationPrompt({
  topic = 'general',
  offersSettings = false,
}: NotificationPromptProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();
  const { permission = 'granted', requestPermission } = useNotificationPermission();
  const isDenied = permission === 'denied';
  if (permission === 'granted' || (isDenied && !offersSettings)) return null;
  return (
    <Section>
      <ListRow
        leading={
          isDenied ? (
            <IconTile icon="notifications-off-outline" tone="warning" />
          ) : (
            <IconTile icon="notifications-outline" tone="primary" />
          )
        }
        title={t(isDenied ? 'notifications.prompt.openSettings' : 'notifications.prompt.allow')}
        titleColor="primary"
        subtitle={t(`notifications.prompt.topics.${topic}`)}
        onPress={isDenied ? () => void openSettings() : requestPermission}
      />
    </Section>
  );
}
