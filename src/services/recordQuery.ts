import {
  type CollectionName,
  type CollectionRecords,
  parseStoredRecord,
} from '@larkshift/domain/records/collectionSchemas';
import {
  collection,
  type Firestore,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  type QueryDocumentSnapshot,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';

const MAX_IN_OPERAND_COUNT = 30;

type FieldName<Name extends CollectionName> = keyof CollectionRecords[Name] & string;

/** Pass an instant as a Date. */
export type RecordFilter<Name extends CollectionName> = [
  field: FieldName<Name>,
  operator: WhereFilterOp,
  operand: unknown,
];

/** Describes a Firestore query as plain data, so that it also serves as its cache key. */
export interface RecordQuery<Name extends CollectionName> {
  collectionName: Name;
  filters: RecordFilter<Name>[];
  /**
   * Adds `employeeId in`, as one Firestore query per 30 ids. `order` and `limit` then apply to
   * each of those, and their results are concatenated.
   */
  employeeIds?: string[];
  order?: [field: FieldName<Name>, direction: 'asc' | 'desc'];
  limit?: number;
  /**
   * Keeps the result on the phone under this name, for launch and for offline use. The name
   * replaces the filters as the cache key, so the copy survives a date range that moves daily.
   */
  savedAs?: string;
}

function buildQueries<Name extends CollectionName>(
  db: Firestore,
  recordQuery: RecordQuery<Name>,
): Query[] {
  const baseQuery = query(
    collection(db, recordQuery.collectionName),
    ...recordQuery.filters.map((filter) => where(...filter)),
    ...(recordQuery.order ? [orderBy(...recordQuery.order)] : []),
    ...(recordQuery.limit ? [limit(recordQuery.limit)] : []),
  );
  const { employeeIds } = recordQuery;
  if (!employeeIds) return [baseQuery];

  const queries: Query[] = [];
  for (let index = 0; index < employeeIds.length; index += MAX_IN_OPERAND_COUNT) {
    const operands = employeeIds.slice(index, index + MAX_IN_OPERAND_COUNT);
    queries.push(query(baseQuery, where('employeeId', 'in', operands)));
  }
  return queries;
}

/**
 * Reports only what the server has confirmed. Offline, the SDK emits empty snapshots from its
 * memory cache, which would overwrite the saved copy.
 */
function subscribeToQuery<Name extends CollectionName>(
  collectionName: Name,
  firestoreQuery: Query,
  onRecords: (records: CollectionRecords[Name][]) => void,
  onError: (error: unknown) => void,
): () => void {
  // A change to one document parses only that document.
  const recordsById = new Map<string, CollectionRecords[Name]>();
  const getRecord = (document: QueryDocumentSnapshot): CollectionRecords[Name] => {
    const { id } = document;
    const record = recordsById.get(id) ?? parseStoredRecord(collectionName, id, document.data());
    recordsById.set(id, record);
    return record;
  };

  return onSnapshot(
    firestoreQuery,
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const change of snapshot.docChanges()) recordsById.delete(change.doc.id);
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      try {
        onRecords(snapshot.docs.map(getRecord));
      } catch (error) {
        onError(error);
      }
    },
    onError,
  );
}

export function subscribeToRecords<Name extends CollectionName>(
  db: Firestore,
  recordQuery: RecordQuery<Name>,
  onRecords: (records: CollectionRecords[Name][]) => void,
  onError: (error: unknown) => void,
): () => void {
  const queries = buildQueries(db, recordQuery);
  const results = queries.map((): CollectionRecords[Name][] | null => null);
  const emitWhenComplete = (): void => {
    if (!results.includes(null)) onRecords(results.flatMap((records) => records ?? []));
  };

  const unsubscribers = queries.map((firestoreQuery, index) => {
    const onQueryRecords = (records: CollectionRecords[Name][]): void => {
      results[index] = records;
      emitWhenComplete();
    };
    return subscribeToQuery(recordQuery.collectionName, firestoreQuery, onQueryRecords, onError);
  });
  emitWhenComplete();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export async function countRecords<Name extends CollectionName>(
  db: Firestore,
  recordQuery: RecordQuery<Name>,
): Promise<number> {
  const snapshots = await Promise.all(buildQueries(db, recordQuery).map(getCountFromServer));
  return snapshots.reduce((total, snapshot) => total + snapshot.data().count, 0);
}
