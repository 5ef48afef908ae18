import type { EmployeePreview, ShiftPlan } from '@larkshift/domain/shifts/contracts';
import type { PlanDraft } from '@larkshift/domain/shifts/shiftForm';
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  NO_PROGRESS,
  type PlanProgress,
  previewPlan,
  savePlan,
} from '@/services/shiftPlanning.service';

import { useServerMutation } from '../queries/useServerMutation';

export interface SubmissionProgress {
  stage: 'checking' | 'saving' | 'interrupted';
  doneCount: number;
  totalCount: number;
}

export interface PlanSubmission {
  /** Starts the preview, or continues an interrupted save of the same draft. */
  submitDraft: (draft: PlanDraft) => void;
  /** The preview that awaits confirmation. */
  review: { previews: EmployeePreview[]; onConfirm: () => void; onClose: () => void } | null;
  progress: SubmissionProgress | null;
  savedShiftCount: number;
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
}

interface SaveInput {
  plan: ShiftPlan;
  progress: PlanProgress;
}

function buildPlan(draft: PlanDraft, previews: EmployeePreview[], changeId: string): ShiftPlan {
  const affectedPreviews = previews.filter(({ shiftCount }) => shiftCount > 0);
  return { ...draft, changeId, employeeIds: affectedPreviews.map(({ employeeId }) => employeeId) };
}

/** Previews a plan, asks for confirmation, and saves it in batches that a retry continues. */
export function usePlanSubmission(): PlanSubmission {
  const [checkedCount, setCheckedCount] = useState(0);
  const [saved, setSaved] = useState(NO_PROGRESS);
  const preview = useServerMutation(async (backend, draft: PlanDraft) => {
    const changeId = randomUUID();
    const previews = await previewPlan(backend, { ...draft, changeId }, setCheckedCount);
    return { previews, plan: buildPlan(draft, previews, changeId) };
  });
  const save = useServerMutation((backend, { plan, progress }: SaveInput) =>
    savePlan(backend, plan, progress, setSaved),
  );

  const submitDraft = (draft: PlanDraft): void => {
    if (save.isError && hashKey([draft]) === hashKey([preview.variables])) {
      return save.mutate({ plan: save.variables.plan, progress: saved });
    }
    save.reset();
    setCheckedCount(0);
    setSaved(NO_PROGRESS);
    preview.mutate(draft);
  };

  const getProgress = (): SubmissionProgress | null => {
    if (preview.isPending) {
      const totalCount = preview.variables.employeeIds.length;
      return { stage: 'checking', doneCount: checkedCount, totalCount };
    }
    if (!save.isPending && !save.isError) return null;
    return {
      stage: save.isError ? 'interrupted' : 'saving',
      doneCount: saved.employeeCount,
      totalCount: save.variables.plan.employeeIds.length,
    };
  };

  return {
    submitDraft,
    review:
      preview.isSuccess && save.isIdle
        ? {
            previews: preview.data.previews,
            onConfirm: () => save.mutate({ plan: preview.data.plan, progress: NO_PROGRESS }),
            onClose: preview.reset,
          }
        : null,
    progress: getProgress(),
    savedShiftCount: save.data?.shiftCount ?? 0,
    mutation: {
      isPending: preview.isPending || save.isPending,
      isSuccess: save.isSuccess,
      error: preview.error ?? save.error,
    },
  };
}
