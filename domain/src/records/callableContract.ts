import type { z } from 'zod';

import type { Role } from '../employees/employee';

/** What the app and the server agree on for one callable function. */
export interface CallableContract<Input extends z.ZodType, Output extends z.ZodType> {
  name: string;
  input: Input;
  output: Output;
  /** Overrides DEFAULT_CALL_TIMEOUT_SECONDS for bulk operations. */
  timeoutSeconds?: number;
  /** Overrides the server's default rate limit, which applies per caller. */
  maxCallsPerMinute?: number;
}

export interface AuthenticatedContract<
  Input extends z.ZodType,
  Output extends z.ZodType,
> extends CallableContract<Input, Output> {
  roles: readonly Role[];
}

export const DEFAULT_CALL_TIMEOUT_SECONDS = 20;
