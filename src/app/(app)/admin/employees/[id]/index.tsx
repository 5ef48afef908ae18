import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { EmployeeAccountSection } from '@/components/screens/employees/EmployeeAccountSection';
import { EmployeeDetailsSection } from '@/components/screens/employees/EmployeeDetailsSection';
import { EmployeeRecordLinks } from '@/components/screens/employees/EmployeeRecordLinks';
import { EmployeeSummaryCard } from '@/components/screens/employees/EmployeeSummaryCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { useIdParam } from '@/hooks/useIdParam';

export default function EmployeeScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useIdParam();
  const result = useEmployee(id);
  if (!id) return <UnavailableScreen cause="not_found" />;

  const editButton = (
    <TextButton
      label={t('employees.person.edit')}
      onPress={() => router.push(`/admin/employees/${id}/edit`)}
    />
  );
  return (
    <Screen title={t('employees.person.title')} action={result.data && editButton}>
      <ScrollContent>
        <QueryView result={result} skeleton={<Skeleton cardHeight={24} />}>
          {(employee) => (
            <>
              <EmployeeSummaryCard employee={employee} />
              <EmployeeRecordLinks employee={employee} />
              <EmployeeDetailsSection employee={employee} />
              <EmployeeAccountSection employee={employee} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
