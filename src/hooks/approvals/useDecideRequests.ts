import {
  decideRequestContract,
  decideRequestsContract,
  type Decision,
} from '@larkshift/domain/requests/contracts';
import type { z } from 'zod';

import { callFunction } from '@/services/callFunction';

import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';

interface DecisionInput {
  requestIds: string[];
  decision: Decision;
  comment: string;
}

export type DecisionResult = z.output<typeof decideRequestsContract.output>;

/** The refusal of a single request is the mutation's error; those of several are its result. */
export function useDecideRequests(): ServerMutation<DecisionInput, DecisionResult> {
  return useServerMutation(async (backend, input: DecisionInput) => {
    const { requestIds, decision, comment } = input;
    const [requestId] = requestIds;
    if (!requestId || requestIds.length > 1) {
      return callFunction(backend, decideRequestsContract, input);
    }
    await callFunction(backend, decideRequestContract, { requestId, decision, comment });
    return { failures: [] };
  });
}
