import { createTestContext } from '../../dev/fixtures/context';
import { getCollection, listRecords } from '../../functions/src/core/collections';

export async function readRecord(collectionName, id) {
  return (await getCollection(createTestContext().db, collectionName).doc(id).get()).data();
}

/** Returns the records whose fields equal those of `fields`. */
export async function findRecords(collectionName, fields) {
  const query = Object.entries(fields).reduce(
    (filteredQuery, [name, value]) => filteredQuery.where(name, '==', value),
    getCollection(createTestContext().db, collectionName),
  );
  return listRecords(await query.get());
}

/** Runs a callable in this process, through its wrapper. `caller` is null when signed out. */
export function runCallable(callable, caller, data) {
  return callable.run({
    data,
    auth: caller ? { uid: caller.id } : undefined,
    rawRequest: { headers: {} },
  });
}
