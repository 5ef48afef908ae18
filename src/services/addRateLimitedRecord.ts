import { parseStoredRecord } from '@larkshift/domain/records/collectionSchemas';
import {
  type RateLimitedCollection,
  WRITE_LIMIT_WINDOW_MINUTES,
  WRITE_LIMITS,
} from '@larkshift/domain/records/writeLimits';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { FirebaseError } from 'firebase/app';
import { addDoc, collection, doc, getDocFromServer } from 'firebase/firestore';

import type { Backend } from '@/ports/backend';

/**
 * Resolves with the new record's id. A denial by the security rules states no cause, so the
 * author's employee record is read to tell the write limit from the others.
 */
export async function addRateLimitedRecord(
  { db }: Backend,
  authorId: string,
  collectionName: RateLimitedCollection,
  fields: Record<string, unknown>,
): Promise<string> {
  try {
    return (await addDoc(collection(db, collectionName), fields)).id;
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === 'permission-denied')) throw error;
    const storedFields = (await getDocFromServer(doc(db, 'employees', authorId))).data();
    const author = storedFields && parseStoredRecord('employees', authorId, storedFields);
    // The end of the block is not compared with the phone's clock, which can be wrong.
    if (!author?.[WRITE_LIMITS[collectionName].blockField]) throw error;
    throw new ViolationError('write_limit_reached', { minutes: WRITE_LIMIT_WINDOW_MINUTES });
  }
}
