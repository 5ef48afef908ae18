import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyPlanner } from '@/components/screens/shiftPlanning/CompanyPlanner';
import { EmployeePlanner } from '@/components/screens/shiftPlanning/EmployeePlanner';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { useScheduleParams } from '@/hooks/shifts/useScheduleParams';

export default function ShiftPlanningScreen(): ReactNode {
  const { t } = useTranslation();
  const { date, employeeId } = useScheduleParams();
  const result = useEmployee(employeeId);
  if (!employeeId) return <CompanyPlanner />;
  return (
    <ScreenLoader title={t('shiftPlanning.title')} result={result}>
      {(employee) => <EmployeePlanner employee={employee} initialDate={date} />}
    </ScreenLoader>
  );
}
