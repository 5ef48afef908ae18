import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockSections } from '@/components/screens/clock/ClockSections';
import { ServerRefusalSheet } from '@/components/screens/clock/ServerRefusalSheet';
import { InboxButtons } from '@/components/screens/notifications/InboxButtons';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

export default function ClockTab(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [firstName] = useSession().employee.fullName.split(' ');
  return (
    <TabScreen
      eyebrow={capitalizeText(formatDate(useToday(), 'full'))}
      title={t('clock.greeting', { name: firstName })}
      actions={<InboxButtons />}
      showsOfflineNotice={false}
    >
      <ScrollContent>
        <ClockSections />
      </ScrollContent>
      <ServerRefusalSheet />
    </TabScreen>
  );
}
