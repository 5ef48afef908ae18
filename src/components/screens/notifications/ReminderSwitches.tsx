import { REMINDER_OFFSET_MINUTES, REMINDER_TYPES } from '@larkshift/domain/reminders/planReminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Switch } from '@/components/ui/Switch';
import { useReminderSettings } from '@/hooks/reminders/useReminderSettings';

const APPEARANCES = {
  shift_start: { icon: 'log-in-outline', tone: 'success' },
  shift_end: { icon: 'log-out-outline', tone: 'warning' },
} as const;

export function ReminderSwitches(): ReactNode {
  const { t } = useTranslation();
  const { settings, saveSettings } = useReminderSettings();
  if (!settings) return <Skeleton rowCount={REMINDER_TYPES.length} />;
  return (
    <Section footer={t('account.reminders.footer')}>
      {REMINDER_TYPES.map((type) => {
        const label = t(`account.reminders.settings.${type}.label`);
        const minutes = REMINDER_OFFSET_MINUTES[type];
        return (
          <ListRow
            key={type}
            leading={<IconTile {...APPEARANCES[type]} />}
            title={label}
            subtitle={t(`account.reminders.settings.${type}.description`, { minutes })}
            trailing={
              <Switch
                label={label}
                value={settings[type]}
                onChange={(isEnabled) => saveSettings({ ...settings, [type]: isEnabled })}
              />
            }
          />
        );
      })}
    </Section>
  );
}
