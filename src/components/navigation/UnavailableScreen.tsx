import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

export function UnavailableScreen({ cause }: { cause: 'not_found' | 'forbidden' }): ReactNode {
  const { t } = useTranslation();
  const isForbidden = cause === 'forbidden';
  return (
    <Screen title={t('common.appName')}>
      <ScrollContent>
        <EmptyState
          icon={isForbidden ? 'lock-closed-outline' : 'compass-outline'}
          tone="muted"
          title={t(isForbidden ? 'common.errors.forbiddenTitle' : 'common.errors.notFoundTitle')}
          message={t('common.errors.goHomeMessage')}
          action={{ label: t('common.errors.goHome'), onPress: () => router.dismissTo('/') }}
        />
      </ScrollContent>
    </Screen>
  );
}
