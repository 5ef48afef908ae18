import { runInNewContext } from 'node:vm';

/** Interrupts `operation` after timeoutMs. Only node:vm can interrupt synchronous code. */
export function runWithTimeout<Result>(operation: () => Result, timeoutMs: number): Result {
  return runInNewContext('operation()', { operation }, { timeout: timeoutMs });
}

export function isTimeoutError(error: unknown): boolean {
  return Object(error).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT';
}
