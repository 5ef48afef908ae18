import { DAY_MS } from '@larkshift/domain/time/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import type { SetupStep } from '@/hooks/admin/useCompanyOverview';
import { useSession } from '@/hooks/session/useSession';
import { useServerClock } from '@/hooks/time/useCurrentTime';

import { SetupStepRow } from './SetupStepRow';

/** Some companies never use shifts or holidays, so the reminder ends. */
const REMINDER_DURATION_MS = 30 * DAY_MS;

export function RemainingSetupSection({ steps }: { steps: SetupStep[] }): ReactNode {
  const { t } = useTranslation();
  const { invitedAt } = useSession().employee;
  const getNow = useServerClock();
  if (steps.length === 0 || getNow() - invitedAt > REMINDER_DURATION_MS) return null;
  return (
    <Section title={t('admin.setup.remaining')}>
      {steps.map((step, index) => (
        <SetupStepRow key={step} step={step} status={index === 0 ? 'next' : 'later'} />
      ))}
    </Section>
  );
}
