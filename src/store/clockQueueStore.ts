import {
  type ClockResult,
  type ClockTap,
  MAX_TAPS_PER_CALL,
} from '@larkshift/domain/clock/contracts';
import type { QueuedTap } from '@larkshift/domain/clock/queuedTap';
import { MINUTE_MS, SECOND_MS } from '@larkshift/domain/time/durations';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type ClockQueue,
  EMPTY_CLOCK_QUEUE,
  type KeyValueStorage,
  readClockQueue,
  writeClockQueue,
} from './clockQueueStorage';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

interface ClockQueueDependencies {
  employeeId: string;
  storage: KeyValueStorage;
  isOnline: () => boolean;
  /** Only a returned result is final. After any error the same taps are sent again. */
  sendTaps: (taps: ClockTap[]) => Promise<ClockResult[]>;
  /** Returns the function that cancels the timer. */
  setTimer: (callback: () => void, delayMs: number) => () => void;
}

/** The queue's fields always equal what is in storage: a change shows only once it is persisted. */
export interface ClockQueueState extends ClockQueue {
  /** False until the first read of storage has succeeded or failed. */
  isRestored: boolean;
  /** The consecutive attempts to send that have failed. */
  failureCount: number;
  /** Restores and sends the queue. The returned function stops all writing and sending. */
  start: () => () => void;
  /** Resolves once the tap is persisted. If it rejects, nothing was recorded. */
  enqueueTap: (queuedTap: QueuedTap) => Promise<void>;
  /** Sends now, without waiting for the backoff. Never rejects. */
  flushQueue: () => Promise<void>;
  /** Takes the ids that the user saw, because another refusal may be about to be persisted. */
  dismissRefusals: (eventIds: string[]) => Promise<void>;
  dismissUnreadableTaps: () => Promise<void>;
}

/** The server keeps no record of such a rejection, so the phone keeps it until it is dismissed. */
export function isRefusal(result: ClockResult): result is ClockResult & { status: 'rejected' } {
  return result.status === 'rejected' && !result.isRetained;
}

function applyResults(queue: ClockQueue, newResults: ClockResult[]): ClockQueue {
  const answeredIds = new Set(newResults.map(({ event }) => event.id));
  const results = [...queue.results, ...newResults];
  return {
    ...queue,
    queuedTaps: queue.queuedTaps.filter(({ tap }) => !answeredIds.has(tap.id)),
    results: results.filter(
      (result, index) => isRefusal(result) || index >= results.length - MAX_TAPS_PER_CALL,
    ),
  };
}

export function createClockQueueStore({
  employeeId,
  storage,
  isOnline,
  sendTaps,
  setTimer,
}: ClockQueueDependencies): StoreApi<ClockQueueState> {
  let persistedQueue: ClockQueue | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isActive = false;
  let isFlushing = false;
  let cancelRetry: (() => void) | undefined;

  return createStore<ClockQueueState>((set, get) => {
    function runSerially<Result>(operation: () => Promise<Result>): Promise<Result> {
      const result = lastOperation.then(operation);
      lastOperation = result.catch(() => undefined);
      return result;
    }

    async function restoreQueue(): Promise<ClockQueue> {
      if (persistedQueue) return persistedQueue;
      try {
        persistedQueue = await readClockQueue(storage, employeeId);
        return persistedQueue;
      } finally {
        set({ ...persistedQueue, isRestored: true });
      }
    }

    function updateQueue(update: (queue: ClockQueue) => ClockQueue): Promise<void> {
      return runSerially(async () => {
        const queue = update(await restoreQueue());
        // After sign-out, a late reply must not overwrite what the next session has queued.
        if (!isActive) throw new Error(`The clock queue of employeeId ${employeeId} is stopped`);
        await writeClockQueue(storage, employeeId, queue);
        persistedQueue = queue;
        set(queue);
      });
    }

    async function flushQueue(): Promise<void> {
      if (isFlushing) return;
      isFlushing = true;
      cancelRetry?.();
      try {
        await runSerially(restoreQueue);
        while (isActive && isOnline() && get().queuedTaps.length > 0) {
          const batch = get().queuedTaps.slice(0, MAX_TAPS_PER_CALL);
          const results = await sendTaps(batch.map(({ tap }) => tap));
          await updateQueue((queue) => applyResults(queue, results));
        }
        set({ failureCount: 0 });
      } catch {
        const { failureCount } = get();
        const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
        if (isActive) cancelRetry = setTimer(() => void flushQueue(), delayMs);
        set({ failureCount: failureCount + 1 });
      } finally {
        isFlushing = false;
      }
    }

    return {
      ...EMPTY_CLOCK_QUEUE,
      isRestored: false,
      failureCount: 0,
      flushQueue,

      start() {
        isActive = true;
        void flushQueue();
        return () => {
          isActive = false;
          cancelRetry?.();
        };
      },

      async enqueueTap(queuedTap) {
        await updateQueue((queue) => ({ ...queue, queuedTaps: [...queue.queuedTaps, queuedTap] }));
        void flushQueue();
      },

      dismissRefusals: (eventIds) =>
        updateQueue((queue) => ({
          ...queue,
          results: queue.results.filter(({ event }) => !eventIds.includes(event.id)),
        })),

      dismissUnreadableTaps: () => updateQueue((queue) => ({ ...queue, hasUnreadableTaps: false })),
    };
  });
}
