import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeList } from '@/components/screens/employees/EmployeeList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EMPLOYEE_GROUPS } from '@/services/employees.service';

export default function EmployeesScreen(): ReactNode {
  const { t } = useTranslation();
  const { group } = useLocalSearchParams();
  return (
    <Screen
      title={t('employees.title')}
      footer={
        <Button
          label={t('employees.invite')}
          icon="person-add-outline"
          onPress={() => router.push('/admin/employees/new')}
        />
      }
    >
      <EmployeeList initialGroup={EMPLOYEE_GROUPS.find((name) => name === group) ?? 'active'} />
    </Screen>
  );
}
