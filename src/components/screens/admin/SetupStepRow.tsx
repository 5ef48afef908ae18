import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { SetupStep } from '@/hooks/admin/useCompanyOverview';

const STEP_LINKS: Record<SetupStep | 'details', { icon: IconName; path: string }> = {
  details: { icon: 'settings-outline', path: '/admin/settings' },
  center: { icon: 'business-outline', path: '/admin/centers/new' },
  employees: { icon: 'people-outline', path: '/admin/employees' },
  holidays: { icon: 'flag-outline', path: '/admin/holidays' },
  shifts: { icon: 'calendar-outline', path: '/admin/shifts' },
};

export function openSetupStep(step: SetupStep | 'details'): void {
  router.push(STEP_LINKS[step].path);
}

interface SetupStepRowProps {
  step: SetupStep | 'details';
  status: 'done' | 'next' | 'later';
  /** Replaces the step's fixed description. */
  description?: string;
}

export function SetupStepRow({ step, status, description }: SetupStepRowProps): ReactNode {
  const { t } = useTranslation();
  const isDone = status === 'done';
  const title = t(`admin.setup.steps.${step}.title`);
  const subtitle = step === 'details' ? description : t(`admin.setup.steps.${step}.description`);
  return (
    <ListRow
      leading={
        isDone ? (
          <IconTile icon="checkmark" tone="success" />
        ) : (
          <IconTile icon={STEP_LINKS[step].icon} tone={status === 'next' ? 'primary' : 'muted'} />
        )
      }
      title={title}
      titleColor={isDone ? 'muted' : 'text'}
      subtitle={subtitle}
      showsChevron={!isDone}
      accessibilityLabel={`${title}, ${isDone ? t('common.done') : subtitle}`}
      onPress={() => openSetupStep(step)}
    />
  );
}
