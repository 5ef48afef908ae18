import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';

export default function RequestsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.requests')}>
      <ScrollContent>
        <Skeleton cardHeight={80} />
      </ScrollContent>
    </TabScreen>
  );
}
