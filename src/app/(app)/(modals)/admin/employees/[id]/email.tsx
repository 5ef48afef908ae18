import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeEmailForm } from '@/components/screens/employees/ChangeEmailForm';
import { EmployeeFormLoader } from '@/components/screens/employees/EmployeeFormLoader';

export default function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmployeeFormLoader title={t('employees.changeEmail.title')}>
      {(employee) => <ChangeEmailForm employee={employee} />}
    </EmployeeFormLoader>
  );
}
