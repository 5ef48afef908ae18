import { monthSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimesheetsView } from '@/components/screens/timesheets/TimesheetsView';
import { FormLoader } from '@/components/ui/FormLoader';
import { useDuePayrollMonth } from '@/hooks/timesheets/useDuePayrollMonth';

export default function TimesheetsScreen(): ReactNode {
  const { t } = useTranslation();
  const linkedMonth = monthSchema.safeParse(useLocalSearchParams().month).data;
  return (
    <FormLoader title={t('timesheets.title')} result={useDuePayrollMonth()}>
      {(dueMonth) => <TimesheetsView initialMonth={linkedMonth ?? dueMonth} />}
    </FormLoader>
  );
}
