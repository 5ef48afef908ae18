import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyWeekForm } from '@/components/screens/shiftPlanning/CopyWeekForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useScheduleParams } from '@/hooks/shifts/useScheduleParams';
import { useActiveEmployees } from '@/hooks/team/useActiveEmployees';
import { useToday } from '@/hooks/time/useCurrentTime';

export default function CopyWeekScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { date = today } = useScheduleParams();
  return (
    <FormLoader title={t('shiftPlanning.copy.title')} result={useActiveEmployees()}>
      {(employees) => <CopyWeekForm date={date} employees={employees} />}
    </FormLoader>
  );
}
