import {
  type CallableContract,
  DEFAULT_CALL_TIMEOUT_SECONDS,
} from '@larkshift/domain/records/callableContract';
import { SECOND_MS } from '@larkshift/domain/time/durations';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import type { Backend } from '@/ports/backend';

import { convertFirebaseError } from './convertFirebaseError';
import { applyDeadline } from './networkErrors';

/** The SDK sends `undefined` as null: leave an optional field out, or declare it nullable. */
export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  { functions }: Backend,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const timeout = (contract.timeoutSeconds ?? DEFAULT_CALL_TIMEOUT_SECONDS) * SECOND_MS;
  const callable = httpsCallable(functions, contract.name, { timeout });
  try {
    // The SDK's own timeout starts only after the ID token is fetched, which can stall.
    const { data } = await applyDeadline(callable(input), timeout);
    return contract.output.parse(data);
  } catch (error) {
    throw convertFirebaseError(error);
  }
}
