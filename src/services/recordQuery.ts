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

  const unsubscribers = queries.map((firestoreQuery, index) =>
    onSnapshot(
      firestoreQuery,
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (metadata.fromCache || metadata.hasPendingWrites) return;
        try {
          results[index] = docs.map((document) =>
            parseStoredRecord(recordQuery.collectionName, document.id, document.data()),
          );
        } catch (error) {
          return onError(error);
        }
        emitWhenComplete();
      },
      onError,
    ),
  );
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
