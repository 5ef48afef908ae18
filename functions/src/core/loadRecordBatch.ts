import {
  type CollectionName,
  type CollectionRecords,
  parseStoredRecord,
} from '@larkshift/domain/records/collectionSchemas';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { createBatchLoader } from './createBatchLoader';

type IdsByCollection = Partial<Record<CollectionName, (string | null | undefined)[]>>;

/** Returns the records of one collection that exist among the requested ids. */
export type RecordBatch = <Name extends CollectionName>(
  collectionName: Name,
) => CollectionRecords[Name][];

const MAX_DOCUMENTS_PER_REQUEST = 300;

interface DocumentKey {
  db: Firestore;
  path: string;
}

/** Resolves to undefined for a missing document. */
const loadDocument = createBatchLoader(
  MAX_DOCUMENTS_PER_REQUEST,
  async (reader: Firestore | Transaction, keys: readonly DocumentKey[]) => {
    const distinctKeys = [...new Map(keys.map((key) => [key.path, key])).values()];
    const snapshots = await reader.getAll(...distinctKeys.map(({ db, path }) => db.doc(path)));
    const fieldsByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
    return keys.map(({ path }) => fieldsByPath.get(path));
  },
);

/**
 * Reads records of several collections in one request, which concurrent calls share. Repeated and
 * absent ids are skipped.
 */
export async function loadRecordBatch(
  db: Firestore,
  idsByCollection: IdsByCollection,
  transaction?: Transaction,
): Promise<RecordBatch> {
  const keys = Object.entries(idsByCollection).flatMap(([collectionName, ids]) =>
    [...new Set(ids)].flatMap((id) => (id ? { collectionName, id } : [])),
  );
  const documents = await Promise.all(
    keys.map(({ collectionName, id }) =>
      loadDocument(transaction ?? db, { db, path: `${collectionName}/${id}` }),
    ),
  );
  return (collectionName) =>
    keys.flatMap((key, index) => {
      const storedFields = key.collectionName === collectionName && documents[index];
      return storedFields ? [parseStoredRecord(collectionName, key.id, storedFields)] : [];
    });
}
