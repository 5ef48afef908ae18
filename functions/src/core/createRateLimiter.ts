import { ViolationError } from '@larkshift/domain/violations/violation';
import { RateLimiterMemory } from 'rate-limiter-flexible';

const DEFAULT_MAX_CALLS_PER_MINUTE = 600;

/** Counts in the instance's memory, so a refusal costs no Firestore operation. */
export function createRateLimiter(
  maxCallsPerMinute = DEFAULT_MAX_CALLS_PER_MINUTE,
): (callerKey: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: maxCallsPerMinute, duration: 60 });
  return async (callerKey) => {
    try {
      await limiter.consume(callerKey);
    } catch {
      throw new ViolationError('rate_limited', { maxCallsPerMinute });
    }
  };
}
