const cleanupSteps: (() => Promise<void>)[] = [];

let cleanupInProgress: Promise<never> | undefined;

/** Steps run when the command ends for any reason, the latest first. */
export function registerCleanup(step: () => Promise<void>): void {
  cleanupSteps.unshift(step);
}

export function exitCommand(exitCode: number): Promise<never> {
  cleanupInProgress ??= (async () => {
    for (const runStep of cleanupSteps) await runStep();
    process.exit(exitCode);
  })();
  return cleanupInProgress;
}

/** Runs an npm script's main function. An error becomes one message and exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void exitCommand(130));
  main().then(
    () => exitCommand(0),
    (error: unknown) => {
      if (!cleanupInProgress) console.error(error instanceof Error ? error.message : error);
      return exitCommand(1);
    },
  );
}
