import { dateSchema, idSchema } from '@larkshift/domain/records/fieldSchemas';
import { requestDraftSchema } from '@larkshift/domain/requests/employeeRequest';
import { findNextWorkingDate } from '@larkshift/domain/requests/requestForm';
import { getWorkCalendar } from '@larkshift/domain/requests/workCalendar';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { RequestForm } from '@/components/screens/requests/RequestForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useHolidays } from '@/hooks/company/useCompanyRecords';
import { useEmployee } from '@/hooks/employees/useEmployee';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';

const paramsSchema = z.object({
  employeeId: idSchema.optional(),
  date: dateSchema.optional(),
  category: requestDraftSchema.shape.category.default('vacation'),
});

export default function NewRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const { employee: author } = useSession();
  const today = useToday();
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  const result = useEmployee(params?.employeeId);
  const holidays = useHolidays(getDateYear(today)).data ?? [];

  if (!params) return <UnavailableScreen cause="not_found" />;
  const { employeeId = author.id, category, date } = params;
  if (employeeId !== author.id && author.role !== 'hr') {
    return <UnavailableScreen cause="forbidden" />;
  }
  return (
    <FormLoader title={t('requests.newRequest')} result={result}>
      {(employee) => {
        const startDate =
          date ?? findNextWorkingDate(today, getWorkCalendar({ employee, holidays }));
        const defaultValues = { category, startDate, endDate: startDate, halfDay: false, note: '' };
        return <RequestForm employee={employee} defaultValues={defaultValues} />;
      }}
    </FormLoader>
  );
}
