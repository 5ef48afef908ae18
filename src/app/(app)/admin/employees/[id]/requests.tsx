import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { EmployeeRequests } from '@/components/screens/requests/EmployeeRequests';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { useIdParam } from '@/hooks/useIdParam';

export default function EmployeeRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const employeeId = useIdParam();
  const result = useEmployee(employeeId);
  if (!employeeId) return <UnavailableScreen cause="not_found" />;
  return (
    <ScreenLoader title={t('common.tabs.requests')} result={result}>
      {(employee) => (
        <Screen title={employee.fullName}>
          <EmployeeRequests employee={employee} />
        </Screen>
      )}
    </ScreenLoader>
  );
}
