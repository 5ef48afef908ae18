import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormLoader } from '@/components/screens/company/RecordFormLoader';
import { ChangeEmailForm } from '@/components/screens/employees/ChangeEmailForm';

export default function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordFormLoader title={t('employees.changeEmail.title')} collectionName="employees">
      {(employee) => <ChangeEmailForm employee={employee} />}
    </RecordFormLoader>
  );
}
