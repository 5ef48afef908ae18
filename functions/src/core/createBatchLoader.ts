import DataLoader from 'dataloader';

/** A batch waits for the previous request to end, but no longer than this after it began. */
const MAX_BATCH_DELAY_MS = 5;

/** Returns one value per key, in order. An Error rejects the call for that key alone. */
type LoadValues<Key, Value> = (keys: readonly Key[]) => Promise<(Value | Error)[]>;

function createDataLoader<Key, Value>(
  maxBatchSize: number,
  loadValues: LoadValues<Key, Value>,
): DataLoader<Key, Value> {
  let previousRequest: Promise<unknown> = Promise.resolve();
  const loadBatch: LoadValues<Key, Value> = (keys) => {
    const request = loadValues(keys);
    previousRequest = new Promise((resolve) => {
      const timer = setTimeout(resolve, MAX_BATCH_DELAY_MS);
      void request.then(resolve, resolve).finally(() => clearTimeout(timer));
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
 * Merges the keys that arrive for one `source` in quick succession into one request. A key that
 * arrives alone is not delayed. Nothing is cached, so each value is loaded after its caller asked for it.
 */
export function createBatchLoader<Source extends object, Key, Value>(
  maxBatchSize: number,
  loadValues: (source: Source, keys: readonly Key[]) => Promise<(Value | Error)[]>,
): (source: Source, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Source, DataLoader<Key, Value>>();
  return (source, key) => {
    const loader =
      loaders.get(source) ??
      createDataLoader<Key, Value>(maxBatchSize, (keys) => loadValues(source, keys));
    loaders.set(source, loader);
    return loader.load(key);
  };
}
