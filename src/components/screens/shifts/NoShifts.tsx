import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoShifts(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('shifts.empty.title')}
      message={t('shifts.empty.message')}
    />
  );
}
