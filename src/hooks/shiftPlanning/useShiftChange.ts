import {
  deleteShiftsContract,
  editShiftsContract,
  previewShiftEditContract,
  type ShiftEdit,
  type ShiftSelection,
} from '@larkshift/domain/shifts/contracts';
import { randomUUID } from 'expo-crypto';

import { useCallableMutation } from '../queries/useServerMutation';
import type { PlanSubmission } from './usePlanSubmission';

interface ShiftChange extends Pick<PlanSubmission, 'review' | 'mutation'> {
  submitEdit: (edit: Omit<ShiftEdit, 'changeId'>) => void;
  submitDeletion: (selection: Omit<ShiftSelection, 'changeId'>) => void;
  isDeleted: boolean;
  hasClashes: boolean;
}

/** An edit that clashes with a holiday or leave asks for confirmation; any other saves at once. */
export function useShiftChange(): ShiftChange {
  const preview = useCallableMutation(previewShiftEditContract);
  const save = useCallableMutation(editShiftsContract);
  const deletion = useCallableMutation(deleteShiftsContract);
  const mutations = [preview, save, deletion];
  const hasClashes = preview.isSuccess && preview.data.clashes.length > 0;
  const resetMutations = (): void => mutations.forEach((mutation) => mutation.reset());

  return {
    submitEdit: (edit) => {
      resetMutations();
      preview.mutate(
        { ...edit, changeId: randomUUID() },
        {
          onSuccess: ({ clashes, shiftCount }, input) => {
            if (clashes.length === 0 || shiftCount === 0) save.mutate(input);
          },
        },
      );
    },
    submitDeletion: (selection) => {
      resetMutations();
      deletion.mutate({ ...selection, changeId: randomUUID() });
    },
    review:
      hasClashes && save.isIdle
        ? {
            previews: [preview.data],
            onConfirm: () => save.mutate(preview.variables),
            onClose: preview.reset,
          }
        : null,
    isDeleted: deletion.isSuccess,
    hasClashes,
    mutation: {
      isPending: mutations.some(({ isPending }) => isPending),
      isSuccess: save.isSuccess || deletion.isSuccess,
      error: preview.error ?? save.error ?? deletion.error,
    },
  };
}
