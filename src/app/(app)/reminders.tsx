import { REMINDER_OFFSET_MINUTES, REMINDER_TYPES } from '@larkshift/domain/reminders/planReminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPrompt } from '@/components/screens/notifications/NotificationPrompt';
import { FieldRow } from '@/components/ui/FieldRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Switch } from '@/components/ui/Switch';
import { useReminderSettings } from '@/hooks/reminders/useReminderSettings';

export default function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, saveSettings } = useReminderSettings();
  return (
    <Screen title={t('account.reminders.title')} showsOfflineNotice={false}>
      <ScrollContent>
        <NotificationPrompt topic="reminders" offersSettings />
        {settings ? (
          <Section footer={t('account.reminders.footer')}>
            {REMINDER_TYPES.map((type) => {
              const label = t(`account.reminders.settings.${type}.label`);
              const minutes = REMINDER_OFFSET_MINUTES[type];
              return (
                <FieldRow
                  key={type}
                  label={label}
                  description={t(`account.reminders.settings.${type}.description`, { minutes })}
                >
                  <Switch
                    label={label}
                    value={settings[type]}
                    onChange={(isEnabled) => saveSettings({ ...settings, [type]: isEnabled })}
                  />
                </FieldRow>
              );
            })}
          </Section>
        ) : (
          <Skeleton rowCount={REMINDER_TYPES.length} />
        )}
      </ScrollContent>
    </Screen>
  );
}
