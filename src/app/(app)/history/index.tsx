import { monthSchema } from '@larkshift/domain/records/fieldSchemas';
import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthHistoryView } from '@/components/screens/history/MonthHistoryView';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useViewedEmployee } from '@/hooks/history/useViewedEmployee';
import { useToday } from '@/hooks/time/useCurrentTime';

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const month = monthSchema.catch(getDateMonth(useToday())).parse(useLocalSearchParams().month);
  return (
    <ScreenLoader title={t('history.title')} result={useViewedEmployee()}>
      {(employee) => <MonthHistoryView employee={employee} initialMonth={month} />}
    </ScreenLoader>
  );
}
