import { clockResultSchema } from '@larkshift/domain/clock/contracts';
import { queuedTapSchema } from '@larkshift/domain/clock/queuedTap';
import { z } from 'zod';

const FORMAT_VERSION = 1;

const clockQueueSchema = z.object({
  /** Oldest first. */
  queuedTaps: z.array(queuedTapSchema),
  /** The server's latest answers. They bridge the time until its listeners report the same. */
  results: z.array(clockResultSchema),
  /** True from the moment that an unreadable queue was set aside until the user has been told. */
  hasUnreadableTaps: z.boolean(),
});
export type ClockQueue = z.infer<typeof clockQueueSchema>;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: clockQueueSchema });

export const EMPTY_CLOCK_QUEUE: ClockQueue = {
  queuedTaps: [],
  results: [],
  hasUnreadableTaps: false,
};

/** The part of AsyncStorage that the queue uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The key is outside the prefix that sign-out deletes. */
function getQueueKey(employeeId: string): string {
  return `larkshift.clockQueue.${employeeId}`;
}

function parseQueue(text: string): ClockQueue | null {
  try {
    return envelopeSchema.parse(JSON.parse(text)).value;
  } catch {
    return null;
  }
}

async function backUpQueue(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  for (let index = 0; ; index += 1) {
    const backupKey = `${key}.unreadable.${index}`;
    const backup = await storage.getItem(backupKey);
    if (backup === text) return;
    if (backup === null) return storage.setItem(backupKey, text);
  }
}

/**
 * Rejects when storage fails. A queue that is damaged or of another version is copied to a key of
 * its own first, so that clocking can continue without overwriting it.
 */
export async function readClockQueue(
  storage: KeyValueStorage,
  employeeId: string,
): Promise<ClockQueue> {
  const key = getQueueKey(employeeId);
  const text = await storage.getItem(key);
  if (text === null) return EMPTY_CLOCK_QUEUE;
  const queue = parseQueue(text);
  if (queue) return queue;
  await backUpQueue(storage, key, text);
  return { ...EMPTY_CLOCK_QUEUE, hasUnreadableTaps: true };
}

/** Validates first, because one invalid tap would make the whole queue unreadable. */
export function writeClockQueue(
  storage: KeyValueStorage,
  employeeId: string,
  queue: ClockQueue,
): Promise<void> {
  const envelope = envelopeSchema.parse({ version: FORMAT_VERSION, value: queue });
  return storage.setItem(getQueueKey(employeeId), JSON.stringify(envelope));
}
