import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditEmployeeForm } from '@/components/screens/employees/EditEmployeeForm';
import { EmployeeFormLoader } from '@/components/screens/employees/EmployeeFormLoader';

export default function EditEmployeeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmployeeFormLoader title={t('employees.form.editTitle')}>
      {(employee) => <EditEmployeeForm employee={employee} />}
    </EmployeeFormLoader>
  );
}
