import {
  type CollectionName,
  type CollectionRecords,
  parseStoredRecord,
} from '@larkshift/domain/records/collectionSchemas';
import type { DocumentData, Firestore, Transaction } from 'firebase-admin/firestore';

import { createBatchLoader } from './createBatchLoader';

type IdsByCollection = Partial<Record<CollectionName, (string | null | undefined)[]>>;

/** Returns the records of one collection that exist among the requested ids. */
export type RecordBatch = <Name extends CollectionName>(
  collectionName: Name,
) => CollectionRecords[Name][];

const MAX_PATHS_PER_REQUEST = 300;

/** Returns the fields at each path, and undefined for a missing document. */
async function readDocuments(
  db: Firestore,
  paths: readonly string[],
  transaction?: Transaction,
): Promise<(DocumentData | undefined)[]> {
  if (paths.length === 0) return [];
  const distinctPaths = [...new Set(paths)];
  const snapshots = await (transaction ?? db).getAll(...distinctPaths.map((path) => db.doc(path)));
  const fieldsByPath = new Map(
    distinctPaths.map((path, index) => [path, snapshots[index]?.data()]),
  );
  return paths.map((path) => fieldsByPath.get(path));
}

const loadDocument = createBatchLoader<string, DocumentData | undefined>(
  MAX_PATHS_PER_REQUEST,
  readDocuments,
);

/**
 * Reads records of several collections in one request. Repeated and absent ids are skipped.
 * Outside a transaction, concurrent calls share the request.
 */
export async function loadRecordBatch(
  db: Firestore,
  idsByCollection: IdsByCollection,
  transaction?: Transaction,
): Promise<RecordBatch> {
  const keys = Object.entries(idsByCollection).flatMap(([collectionName, ids]) =>
    [...new Set(ids)].flatMap((id) => (id ? { collectionName, id } : [])),
  );
  const paths = keys.map(({ collectionName, id }) => `${collectionName}/${id}`);
  const documents = await (transaction
    ? readDocuments(db, paths, transaction)
    : Promise.all(paths.map((path) => loadDocument(db, path))));
  return (collectionName) =>
    keys.flatMap((key, index) => {
      const storedFields = key.collectionName === collectionName && documents[index];
      return storedFields ? [parseStoredRecord(collectionName, key.id, storedFields)] : [];
    });
}
