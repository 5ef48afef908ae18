import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { EditHolidayForm } from '@/components/screens/holidays/EditHolidayForm';
import { FormLoader } from '@/components/ui/FormLoader';
import { useLiveRecord } from '@/hooks/queries/useLiveQuery';
import { useIdParam } from '@/hooks/useIdParam';

function HolidayLoader({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('holidays.edit.title')} result={useLiveRecord('holidays', id)}>
      {(holiday) => <EditHolidayForm holiday={holiday} />}
    </FormLoader>
  );
}

export default function EditHolidayScreen(): ReactNode {
  const id = useIdParam();
  return id ? <HolidayLoader id={id} /> : <UnavailableScreen cause="not_found" />;
}
