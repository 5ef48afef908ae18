import {
  type CollectionName,
  type CollectionRecords,
  parseStoredRecord,
} from '@larkshift/domain/records/collectionSchemas';
import { toStoredFields } from '@larkshift/domain/records/storedFields';
import {
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
  QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase-admin/firestore';

/** A Transaction, a WriteBatch or a BulkWriter. */
export interface RecordWriter {
  set<Model>(reference: DocumentReference<Model>, record: Model): unknown;
}

/**
 * Returns a collection that reads and writes domain records. Firestore applies no converter to
 * update() or to a query's operands: pass instants to those as Dates.
 */
export function getCollection<Name extends CollectionName>(
  db: Firestore,
  collectionName: Name,
): CollectionReference<CollectionRecords[Name]> {
  return db.collection(collectionName).withConverter<CollectionRecords[Name]>({
    toFirestore: ({ id: _id, ...fields }: { id?: unknown }) => toStoredFields(fields),
    fromFirestore: (snapshot) => parseStoredRecord(collectionName, snapshot.id, snapshot.data()),
  });
}

export function listRecords<Model>(snapshot: QuerySnapshot<Model>): Model[] {
  return snapshot.docs.map((document) => document.data());
}

/** For a large result. A raw document is many times the size of its record, and is not retained. */
export async function streamRecords<Model>(query: Query<Model>): Promise<Model[]> {
  const records: Model[] = [];
  for await (const document of query.stream()) {
    if (document instanceof QueryDocumentSnapshot) records.push(document.data());
  }
  return records;
}
