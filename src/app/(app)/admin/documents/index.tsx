import { idSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyDocumentList } from '@/components/screens/documents/CompanyDocumentList';
import { Screen } from '@/components/ui/Screen';

export default function CompanyDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const employeeId = idSchema.safeParse(useLocalSearchParams().employeeId).data ?? null;
  return (
    <Screen title={t('common.tabs.documents')}>
      <CompanyDocumentList initialEmployeeId={employeeId} />
    </Screen>
  );
}
