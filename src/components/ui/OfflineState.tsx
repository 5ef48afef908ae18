import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useOfflineNoticeSuppression } from './OfflineNoticeScope';

/** Replaces data that the phone has no saved copy of. */
export function OfflineState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  useOfflineNoticeSuppression();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.notSaved')}
    />
  );
}
