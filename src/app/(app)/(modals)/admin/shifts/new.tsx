import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignShiftsForm } from '@/components/screens/shiftPlanning/AssignShiftsForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useCenters } from '@/hooks/company/useCompanyRecords';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { combineQueryResults } from '@/hooks/queries/queryResult';
import { useScheduleParams } from '@/hooks/shifts/useScheduleParams';
import { useToday } from '@/hooks/time/useCurrentTime';

export default function AssignShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { date = today, employeeId } = useScheduleParams();
  const result = combineQueryResults({ employee: useEmployee(employeeId), centers: useCenters() });
  return (
    <FormLoader title={t('shiftPlanning.assign')} result={result}>
      {({ employee, centers }) => (
        <AssignShiftsForm date={date} employees={employeeId ? [employee] : []} centers={centers} />
      )}
    </FormLoader>
  );
}
