import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { describeError } from '@/hooks/feedback/describeError';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OfflineError } from '@/services/networkErrors';

/** Says why the message in the composer was not sent, and what to do next. */
export function SendFailureBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const wasOffline = error instanceof OfflineError;
  const message = wasOffline
    ? t(isOnline ? 'messages.notSent.reconnected' : 'messages.notSent.offline')
    : t('messages.notSent.failed', { reason: describeError(error) });
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Banner
      tone={wasOffline ? 'warning' : 'danger'}
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      message={message}
      isCompact
    />
  );
}
