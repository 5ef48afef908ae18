import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyPlanner } from '@/components/screens/shiftPlanning/CompanyPlanner';
import { EmployeePlanner } from '@/components/screens/shiftPlanning/EmployeePlanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { useScheduleParams } from '@/hooks/shifts/useScheduleParams';

export default function ShiftPlanningScreen(): ReactNode {
  const { t } = useTranslation();
  const { date, employeeId } = useScheduleParams();
  const result = useEmployee(employeeId);
  if (!employeeId) return <CompanyPlanner />;
  if (result.data) return <EmployeePlanner employee={result.data} initialDate={date} />;
  return (
    <Screen title={t('shiftPlanning.title')}>
      <ScrollContent>
        <QueryView result={result}>{() => null}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
