import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { EditShiftForm } from '@/components/screens/shiftPlanning/EditShiftForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useLiveRecord } from '@/hooks/queries/useLiveQuery';
import { useIdParam } from '@/hooks/useIdParam';

function ShiftLoader({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('shiftPlanning.edit.title')} result={useLiveRecord('shifts', shiftId)}>
      {(shift) => <EditShiftForm shift={shift} />}
    </FormLoader>
  );
}

export default function EditShiftScreen(): ReactNode {
  const shiftId = useIdParam();
  return shiftId ? <ShiftLoader shiftId={shiftId} /> : <UnavailableScreen cause="not_found" />;
}
