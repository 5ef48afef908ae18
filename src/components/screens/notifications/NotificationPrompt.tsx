import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { showError } from '@/hooks/feedback/outcomeFeedback';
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
  const { location } = useDependencies();
  const { permission, requestPermission } = useNotificationPermission();
  const subtitle = t(`notifications.prompt.topics.${topic}`);

  if (permission === 'undetermined') {
    return (
      <Section>
        <ListRow
          leading={<IconTile icon="notifications-outline" tone="primary" />}
          title={t('notifications.prompt.title')}
          subtitle={subtitle}
          trailing={
            <TextButton
              variant="bodyStrong"
              label={t('notifications.prompt.allow')}
              onPress={requestPermission}
            />
          }
        />
      </Section>
    );
  }
  if (permission !== 'denied' || !offersSettings) return null;
  return (
    <Section>
      <ListRow
        leading={<IconTile icon="notifications-off-outline" tone="warning" />}
        title={t('notifications.prompt.deniedTitle')}
        subtitle={subtitle}
      />
      <ListRow
        title={t('notifications.prompt.openSettings')}
        titleColor="primary"
        onPress={() => void location.openSettings().catch(showError)}
      />
    </Section>
  );
}
