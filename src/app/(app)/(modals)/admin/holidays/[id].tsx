import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormLoader } from '@/components/screens/company/RecordFormLoader';
import { EditHolidayForm } from '@/components/screens/holidays/EditHolidayForm';

export default function EditHolidayScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordFormLoader title={t('holidays.edit.title')} collectionName="holidays">
      {(holiday) => <EditHolidayForm holiday={holiday} />}
    </RecordFormLoader>
  );
}
