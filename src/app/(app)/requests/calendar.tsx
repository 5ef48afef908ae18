import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsenceCalendar } from '@/components/screens/requests/AbsenceCalendar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function AbsenceCalendarScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('requests.calendar.title')}>
      <ScrollContent>
        <AbsenceCalendar />
      </ScrollContent>
    </Screen>
  );
}
