import { createTestContext } from '../../dev/fixtures/context';
import { getCollection, listRecords } from '../../functions/src/core/collections';

export async function readRecord(collectionName, id) {
  return (await getCollection(createTestContext().db, collectionName).doc(id).get()).data();
}

/**
 * Returns the records whose fields equal those of `fields`. Firestore filters by the first field
 * only, so that a test's own query adds no composite index to the index comparison.
 */
export async function findRecords(collectionName, fields) {
  const [[firstName, firstValue], ...otherFields] = Object.entries(fields);
  const collection = getCollection(createTestContext().db, collectionName);
  const records = listRecords(await collection.where(firstName, '==', firstValue).get());
  return records.filter((record) => otherFields.every(([name, value]) => record[name] === value));
}

/** Runs a callable in this process, through its wrapper. `caller` is null when signed out. */
export function runCallable(callable, caller, data) {
  return callable.run({
    data,
    auth: caller ? { uid: caller.id } : undefined,
    rawRequest: { headers: {} },
  });
}
