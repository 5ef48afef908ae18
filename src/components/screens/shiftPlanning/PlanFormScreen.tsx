import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import type { PlanSubmission, SubmissionProgress } from '@/hooks/shiftPlanning/usePlanSubmission';

import { FormErrorNotice } from './FormErrorNotice';
import { ReviewSheet } from './ReviewSheet';

interface PlanFormScreenProps {
  title: string;
  submission: PlanSubmission;
  formState: { isDirty: boolean; errors: FieldErrors };
  onSubmit: () => void;
  children: ReactNode;
}

function PlanProgress({ stage, ...counts }: SubmissionProgress): ReactNode {
  const { t } = useTranslation();
  if (counts.totalCount === 1) return null;
  return <ProgressStatus label={t(`shiftPlanning.progress.${stage}`, counts)} {...counts} />;
}

/** The frame of a form that creates shifts: its review, its progress and its retry. */
export function PlanFormScreen({
  title,
  submission: { review, progress, savedShiftCount, mutation },
  formState: { isDirty, errors },
  onSubmit,
  children,
}: PlanFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const isInterrupted = progress?.stage === 'interrupted';
  return (
    <FormScreen
      title={title}
      submitLabel={t(isInterrupted ? 'common.retry' : 'shiftPlanning.review.open')}
      onSubmit={onSubmit}
      isDirty={isDirty || progress !== null}
      mutation={mutation}
      isConfirmedInSheet
      successMessage={t('shiftPlanning.saved', { count: savedShiftCount })}
      footer={progress ? <PlanProgress {...progress} /> : <FormErrorNotice errors={errors} />}
    >
      {children}
      {review && <ReviewSheet {...review} />}
    </FormScreen>
  );
}
