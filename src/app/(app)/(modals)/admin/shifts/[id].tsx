import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormLoader } from '@/components/screens/company/RecordFormLoader';
import { EditShiftForm } from '@/components/screens/shiftPlanning/EditShiftForm';

export default function EditShiftScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordFormLoader title={t('shiftPlanning.edit.title')} collectionName="shifts">
      {(shift) => <EditShiftForm shift={shift} />}
    </RecordFormLoader>
  );
}
