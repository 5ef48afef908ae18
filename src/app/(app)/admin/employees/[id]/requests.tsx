import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { EmployeeRequests } from '@/components/screens/requests/EmployeeRequests';
import { FormLoader } from '@/components/ui/FormLoader';
import { Screen } from '@/components/ui/Screen';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { useIdParam } from '@/hooks/useIdParam';

export default function EmployeeRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const employeeId = useIdParam();
  const result = useEmployee(employeeId);
  if (!employeeId) return <UnavailableScreen cause="not_found" />;
  return (
    <FormLoader title={t('common.tabs.requests')} result={result}>
      {(employee) => (
        <Screen title={employee.fullName}>
          <EmployeeRequests employee={employee} />
        </Screen>
      )}
    </FormLoader>
  );
}
