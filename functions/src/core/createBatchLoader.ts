import DataLoader from 'dataloader';
import type { Firestore } from 'firebase-admin/firestore';

/** A stalled request delays the next batch by no more than this. */
const MAX_BATCH_DELAY_MS = 100;

/** Returns one value per key, in order. */
type LoadValues<Key, Value> = (db: Firestore, keys: readonly Key[]) => Promise<Value[]>;

function createDataLoader<Key, Value>(
  db: Firestore,
  maxBatchSize: number,
  loadValues: LoadValues<Key, Value>,
): DataLoader<Key, Value> {
  let previousRequest: Promise<unknown> = Promise.resolve();
  const loadBatch = (keys: readonly Key[]): Promise<Value[]> => {
    const request = loadValues(db, keys);
    previousRequest = new Promise((resolve) => {
      const timer = setTimeout(resolve, MAX_BATCH_DELAY_MS);
      request.then(resolve, resolve).finally(() => clearTimeout(timer));
    });
    return request;
  };
  return new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: (dispatch) => void previousRequest.then(() => setImmediate(dispatch)),
  });
}

/**
 * Merges the reads that an instance's concurrent calls make while one request is in flight into
 * the next request. Nothing is cached, so each value is read after its caller asked for it.
 */
export function createBatchLoader<Key, Value>(
  maxBatchSize: number,
  loadValues: LoadValues<Key, Value>,
): (db: Firestore, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Firestore, DataLoader<Key, Value>>();
  return (db, key) => {
    const loader = loaders.get(db) ?? createDataLoader(db, maxBatchSize, loadValues);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
