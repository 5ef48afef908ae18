import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityForm } from '@/components/screens/company/ActivityForm';
import { SettingLoader } from '@/components/screens/company/SettingLoader';
import { useActivities } from '@/hooks/company/useCompanyRecords';

export default function EditActivityScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingLoader title={t('company.activities.edit')} result={useActivities()}>
      {(activity) => <ActivityForm activity={activity} />}
    </SettingLoader>
  );
}
