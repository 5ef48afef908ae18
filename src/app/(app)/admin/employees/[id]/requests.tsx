import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { EmployeeRequests } from '@/components/screens/requests/EmployeeRequests';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { useIdParam } from '@/hooks/useIdParam';

export default function EmployeeRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const employeeId = useIdParam();
  const result = useEmployee(employeeId);
  if (!employeeId) return <UnavailableScreen cause="not_found" />;
  return (
    <Screen title={result.data?.fullName ?? t('common.tabs.requests')}>
      {result.data ? (
        <EmployeeRequests employee={result.data} />
      ) : (
        <ScrollContent>
          <QueryView result={result} skeleton={<Skeleton cardHeight={70} />}>
            {() => null}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
