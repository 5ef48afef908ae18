import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentSearch } from '@/components/screens/documents/DocumentSearch';
import { TabScreen } from '@/components/ui/TabScreen';
import { useOwnDocuments } from '@/hooks/documents/useOwnDocuments';

export default function DocumentsTab(): ReactNode {
  const { t } = useTranslation();
  const result = useOwnDocuments();
  const count = result.data?.filter((document) => document.openedAt === null).length ?? 0;
  return (
    <TabScreen
      title={t('common.tabs.documents')}
      eyebrow={count > 0 ? t('documents.newCount', { count }) : t('documents.subtitle')}
    >
      <DocumentSearch result={result} />
    </TabScreen>
  );
}
