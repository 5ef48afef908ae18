import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SETUP_STEPS, type SetupStep } from '@/hooks/admin/useCompanyOverview';
import { useSession } from '@/hooks/session/useSession';
import { formatTimezone } from '@/i18n/formatTimezone';

import { openSetupStep, SetupStepRow } from './SetupStepRow';

/** The company's details are the first step, and exist from its creation. */
const STEP_COUNT = SETUP_STEPS.length + 1;

interface SetupChecklistProps {
  nextStep: SetupStep;
  remainingSteps: SetupStep[];
  onSkip: () => void;
}

export function SetupChecklist({
  nextStep,
  remainingSteps,
  onSkip,
}: SetupChecklistProps): ReactNode {
  const { t } = useTranslation();
  const { name, code, timezone } = useSession().company;
  const doneCount = STEP_COUNT - remainingSteps.length;
  const getStepStatus = (step: SetupStep): 'done' | 'next' | 'later' => {
    if (step === nextStep) return 'next';
    return remainingSteps.includes(step) ? 'later' : 'done';
  };

  return (
    <Screen
      title={name}
      action={<TextButton label={t('admin.setup.skip')} onPress={onSkip} />}
      footer={
        <Button
          label={t(`admin.setup.steps.${nextStep}.title`)}
          onPress={() => openSetupStep(nextStep)}
        />
      }
    >
      <ScrollContent>
        <Card>
          <View>
            <Text variant="heading" role="heading">
              {t('admin.setup.title')}
            </Text>
            <Text color="muted">
              {t('admin.setup.progress', { doneCount, stepCount: STEP_COUNT })}
            </Text>
          </View>
          <ProgressBar total={STEP_COUNT} segments={[{ value: doneCount, color: 'primary' }]} />
        </Card>
        <Section>
          <SetupStepRow
            step="details"
            status="done"
            description={t('admin.setup.details', { code, timezone: formatTimezone(timezone) })}
          />
          {SETUP_STEPS.map((step) => (
            <SetupStepRow key={step} step={step} status={getStepStatus(step)} />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
