import { dateSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { DayHistoryView } from '@/components/screens/history/DayHistoryView';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useViewedEmployee } from '@/hooks/history/useViewedEmployee';

export default function DayScreen(): ReactNode {
  const { t } = useTranslation();
  const employeeResult = useViewedEmployee();
  const date = dateSchema.safeParse(useLocalSearchParams().date).data;
  if (!date) return <UnavailableScreen cause="not_found" />;
  return (
    <ScreenLoader title={t('history.title')} result={employeeResult}>
      {(employee) => <DayHistoryView employee={employee} date={date} />}
    </ScreenLoader>
  );
}
