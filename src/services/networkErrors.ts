export class OfflineError extends Error {
  override name = 'OfflineError';
}

/** The server did not answer. A write that was sent may still have been applied. */
export class UnreachableError extends Error {
  override name = 'UnreachableError';
}

/** Rejects with UnreachableError after timeoutMs. The operation itself is not cancelled. */
export function applyDeadline<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new UnreachableError(`No response within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
