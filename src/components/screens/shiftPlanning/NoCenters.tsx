import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoCenters(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="business-outline"
      title={t('shiftPlanning.noCenters.title')}
      message={t('shiftPlanning.noCenters.message')}
      action={{
        label: t('company.centers.add'),
        icon: 'add',
        onPress: () => router.push('/admin/centers/new'),
      }}
    />
  );
}
