import type { CallableContract } from '@larkshift/domain/records/callableContract';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { Backend } from '@/ports/backend';
import { callFunction } from '@/services/callFunction';
import { convertFirebaseError } from '@/services/convertFirebaseError';
import { OfflineError } from '@/services/networkErrors';

import { playOutcomeHaptic } from '../feedback/outcomeFeedback';
import { useDependencies } from '../useDependencies';

export type ServerMutation<Input, Output> = UseMutationResult<Output, Error, Input>;

/** A write that needs a connection. Offline, it fails at once with OfflineError. */
export function useServerMutation<Input, Output>(
  runMutation: (backend: Backend, input: Input) => Promise<Output>,
): ServerMutation<Input, Output> {
  const { backend, connectivity } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: 'always',
    // The input can hold a password or a file, so it is not kept after the screen closes.
    gcTime: 0,
    mutationFn: async (input: Input) => {
      if (!connectivity.isOnline()) throw new OfflineError();
      try {
        return await runMutation(backend, input);
      } catch (error) {
        throw convertFirebaseError(error);
      }
    },
    onError: () => playOutcomeHaptic('failure'),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['fetched'] }),
  });
}

export function useCallableMutation<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
): ServerMutation<z.input<Input>, z.output<Output>> {
  return useServerMutation((backend, input) => callFunction(backend, contract, input));
}
