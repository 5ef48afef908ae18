import { idSchema, yearSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { AdjustmentForm } from '@/components/screens/requests/AdjustmentForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useEmployee } from '@/hooks/employees/useEmployee';

const paramsSchema = z.object({ id: idSchema, year: z.coerce.number().pipe(yearSchema) });

export default function AdjustmentScreen(): ReactNode {
  const { t } = useTranslation();
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  const result = useEmployee(params?.id);
  if (!params) return <UnavailableScreen cause="not_found" />;
  const { year } = params;
  return (
    <FormLoader title={t('requests.adjustments.formTitle', { year })} result={result}>
      {(employee) => <AdjustmentForm employee={employee} year={year} />}
    </FormLoader>
  );
}
