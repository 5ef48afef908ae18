import {
  type CollectionName,
  type CollectionRecords,
  parseStoredRecord,
} from '@larkshift/domain/records/collectionSchemas';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

type IdsByCollection = Partial<Record<CollectionName, (string | null | undefined)[]>>;

/** Returns the records of one collection that exist among the requested ids. */
export type RecordBatch = <Name extends CollectionName>(
  collectionName: Name,
) => CollectionRecords[Name][];

/** Reads records of several collections in one request. Repeated and absent ids are skipped. */
export async function loadRecordBatch(
  db: Firestore,
  idsByCollection: IdsByCollection,
  transaction?: Transaction,
): Promise<RecordBatch> {
  const references = Object.entries(idsByCollection).flatMap(([collectionName, ids]) =>
    [...new Set(ids)].flatMap((id) => (id ? db.collection(collectionName).doc(id) : [])),
  );
  const snapshots = references.length > 0 ? await (transaction ?? db).getAll(...references) : [];
  return (collectionName) =>
    snapshots.flatMap((snapshot) => {
      const storedFields = snapshot.ref.parent.id === collectionName && snapshot.data();
      return storedFields ? [parseStoredRecord(collectionName, snapshot.id, storedFields)] : [];
    });
}
