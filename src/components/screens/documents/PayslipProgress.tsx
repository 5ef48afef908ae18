import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

export function PayslipProgress(counts: { sentCount: number; totalCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ProgressBar
        segments={[{ value: counts.sentCount, color: 'primary' }]}
        total={counts.totalCount}
      />
      <Text variant="detail" color="muted" align="center" tabular>
        {t('documents.payslips.progress', counts)}
      </Text>
    </>
  );
}
