import { dateSchema } from '@larkshift/domain/records/fieldSchemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { CorrectionForm } from '@/components/screens/corrections/CorrectionForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useViewedEmployee } from '@/hooks/history/useViewedEmployee';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';

export default function NewCorrectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { employee: user } = useSession();
  const date = dateSchema.catch(useToday()).parse(useLocalSearchParams().date);
  return (
    <FormLoader title={t('corrections.title')} result={useViewedEmployee()}>
      {(employee) =>
        employee.id === user.id || user.role === 'hr' ? (
          <CorrectionForm employee={employee} initialDate={date} />
        ) : (
          <UnavailableScreen cause="forbidden" />
        )
      }
    </FormLoader>
  );
}
