import {
  type AuthenticatedContract,
  type CallableContract,
  DEFAULT_CALL_TIMEOUT_SECONDS,
} from '@larkshift/domain/records/callableContract';
import { type ViolationCode, ViolationError } from '@larkshift/domain/violations/violation';
import {
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import { type CallerContext, createInvocationContext, type ServerContext } from './context';
import { createRateLimiter } from './createRateLimiter';
import { loadRecordBatch } from './loadRecordBatch';
import { RUNTIME_OPTIONS } from './runtimeOptions';

type Handler<Context, Input extends z.ZodType, Output extends z.ZodType> = (
  context: Context,
  input: z.output<Input>,
) => Promise<z.input<Output>>;

type Callable<Output extends z.ZodType> = CallableFunction<unknown, Promise<z.input<Output>>>;

/** Calls per instance. A bulk call can hold a 10 MB file or a company's month in memory. */
const DEFAULT_CONCURRENCY = 80;
const BULK_CONCURRENCY = 8;

const ERROR_CODES: Partial<Record<ViolationCode, FunctionsErrorCode>> = {
  account_inactive: 'permission-denied',
  forbidden: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const detail = z.prettifyError(new z.ZodError(result.error.issues.slice(0, 3))).slice(0, 500);
  throw new ViolationError('invalid_input', { detail });
}

function createEndpoint<Output extends z.ZodType>(
  contract: CallableContract<z.ZodType, Output>,
  handleRequest: (request: CallableRequest<unknown>) => Promise<z.input<Output>>,
): Callable<Output> {
  const timeoutSeconds = contract.timeoutSeconds ?? DEFAULT_CALL_TIMEOUT_SECONDS;
  const concurrency = contract.timeoutSeconds ? BULK_CONCURRENCY : DEFAULT_CONCURRENCY;
  return onCall({ ...RUNTIME_OPTIONS, timeoutSeconds, concurrency }, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (!(error instanceof ViolationError)) throw error;
      const errorCode = ERROR_CODES[error.violation.code] ?? 'failed-precondition';
      throw new HttpsError(errorCode, error.message, error.violation);
    }
  });
}

/** Authenticates, limits the rate, checks `active` and the role, and parses the input. */
export function createCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: AuthenticatedContract<Input, Output>,
  handler: Handler<CallerContext, Input, Output>,
): Callable<Output> {
  const assertWithinRateLimit = createRateLimiter(contract.maxCallsPerMinute);
  return createEndpoint(contract, async ({ auth, data }) => {
    const context = createInvocationContext();
    if (!auth) throw new HttpsError('unauthenticated', `${contract.name} requires an ID token`);
    await assertWithinRateLimit(auth.uid);

    const batch = await loadRecordBatch(context.db, { employees: [auth.uid] });
    const [caller] = batch('employees');
    if (!caller?.active) throw new ViolationError('account_inactive');
    if (!contract.roles.includes(caller.role)) {
      throw new ViolationError('forbidden', { role: caller.role });
    }
    return handler({ ...context, caller }, parseInput(contract.input, data));
  });
}

/** For a callable that runs before sign-in. Its rate limit applies per client address. */
export function createPublicCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  handler: Handler<ServerContext, Input, Output>,
): Callable<Output> {
  const assertWithinRateLimit = createRateLimiter(contract.maxCallsPerMinute);
  return createEndpoint(contract, async ({ rawRequest, data }) => {
    // Google's front end appends the client address; the client can forge the earlier entries.
    const clientAddress = String(rawRequest.headers['x-forwarded-for']).split(',').at(-1);
    await assertWithinRateLimit(String(clientAddress).trim());
    return handler(createInvocationContext(), parseInput(contract.input, data));
  });
}
