import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPrompt } from '@/components/screens/notifications/NotificationPrompt';
import { ReminderSwitches } from '@/components/screens/notifications/ReminderSwitches';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.reminders.title')} showsOfflineNotice={false}>
      <ScrollContent>
        <NotificationPrompt topic="reminders" offersSettings />
        <ReminderSwitches />
      </ScrollContent>
    </Screen>
  );
}
