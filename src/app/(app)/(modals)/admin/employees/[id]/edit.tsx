import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormLoader } from '@/components/screens/company/RecordFormLoader';
import { EditEmployeeForm } from '@/components/screens/employees/EditEmployeeForm';

export default function EditEmployeeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordFormLoader title={t('employees.form.editTitle')} collectionName="employees">
      {(employee) => <EditEmployeeForm employee={employee} />}
    </RecordFormLoader>
  );
}
