/**
 * Runs `runTask` on each item, at most `concurrency` at a time. After a failure it starts no more,
 * and rejects only when the running tasks have ended, so that a retry cannot overlap them.
 */
export async function runConcurrently<Item>(
  items: Item[],
  concurrency: number,
  runTask: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const remainingItems = items.values();
  const runWorker = async (): Promise<void> => {
    for (const item of remainingItems) {
      if (errors.length > 0) return;
      await runTask(item).catch((error: unknown) => errors.push(error));
    }
  };
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
