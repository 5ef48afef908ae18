import {
  type CollectionName,
  type CollectionRecords,
  parseStoredRecord,
} from '@larkshift/domain/records/collectionSchemas';
import { doc, type Firestore, onSnapshot } from 'firebase/firestore';

export interface RecordReference<Name extends CollectionName> {
  collectionName: Name;
  id: string;
}

/**
 * For a record that exists: the security rules deny reading a missing one, because they authorize
 * on its fields. Use a RecordQuery for a record that may not exist yet.
 */
export function subscribeToRecord<Name extends CollectionName>(
  db: Firestore,
  { collectionName, id }: RecordReference<Name>,
  onRecord: (record: CollectionRecords[Name]) => void,
  onError: (error: unknown) => void,
): () => void {
  return onSnapshot(
    doc(db, collectionName, id),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      try {
        onRecord(parseStoredRecord(collectionName, id, snapshot.data() ?? {}));
      } catch (error) {
        onError(error);
      }
    },
    onError,
  );
}
