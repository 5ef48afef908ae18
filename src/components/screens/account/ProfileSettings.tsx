import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/Switch';
import { useBiometrics } from '@/hooks/lock/useBiometrics';
import { useUnlockSetting } from '@/hooks/lock/useUnlockSetting';
import { useMessagesLink } from '@/hooks/messages/useMessagesLink';
import { formatUnreadLabel } from '@/hooks/notifications/formatUnreadLabel';
import { useSession } from '@/hooks/session/useSession';

import { LanguageRow } from './LanguageRow';

export function ProfileSettings(): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession().employee;
  const { path: messagesPath, unreadCount } = useMessagesLink();
  const { enrolledType, unlockLabel } = useBiometrics();
  const { preference, setEnabled } = useUnlockSetting();
  const isUnlockEnabled = preference === 'enabled';
  const messagesTitle = t(role === 'hr' ? 'messages.inbox' : 'messages.messageHr');

  return (
    <Section>
      <ListRow
        leading={<IconTile icon="chatbubble-outline" tone="primary" />}
        title={messagesTitle}
        accessibilityLabel={formatUnreadLabel(t, messagesTitle, unreadCount)}
        trailing={unreadCount > 0 && <Badge label={String(unreadCount)} tone="primary" />}
        onPress={() => router.push(messagesPath)}
      />
      <ListRow
        leading={<IconTile icon="alarm-outline" tone="warning" />}
        title={t('account.reminders.title')}
        onPress={() => router.push('/reminders')}
      />
      <ListRow
        leading={<IconTile icon="key-outline" tone="info" />}
        title={t('account.password.title')}
        onPress={() => router.push('/change-password')}
      />
      {(Boolean(enrolledType) || isUnlockEnabled) && (
        <ListRow
          leading={<IconTile icon="finger-print-outline" tone="success" />}
          title={unlockLabel}
          trailing={<Switch label={unlockLabel} value={isUnlockEnabled} onChange={setEnabled} />}
        />
      )}
      <LanguageRow />
    </Section>
  );
}
