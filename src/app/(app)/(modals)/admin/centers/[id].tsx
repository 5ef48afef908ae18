import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CenterForm } from '@/components/screens/company/CenterForm';
import { SettingLoader } from '@/components/screens/company/SettingLoader';
import { useCenters } from '@/hooks/company/useCompanyRecords';

export default function EditCenterScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingLoader title={t('company.centers.edit')} result={useCenters()}>
      {(center) => <CenterForm center={center} />}
    </SettingLoader>
  );
}
