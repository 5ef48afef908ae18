import { DAY_MS } from '@larkshift/domain/time/durations';
import type { Firestore } from 'firebase-admin/firestore';

import type { FileContext } from './fileStore';

const MAX_CHECKED_UPLOAD_COUNT = 10;

const URL_FIELDS = { documents: 'fileUrl', requests: 'attachmentUrl', messages: 'attachmentUrl' };

async function isReferenced(db: Firestore, url: string): Promise<boolean> {
  const snapshots = await Promise.all(
    Object.entries(URL_FIELDS).map(([collectionName, fieldName]) =>
      db.collection(collectionName).where(fieldName, '==', url).select().limit(1).get(),
    ),
  );
  return snapshots.some((snapshot) => !snapshot.empty);
}

/**
 * Checks the caller's temporary uploads that are over a day old. Each is deleted or made
 * permanent, so no upload is checked twice and the cost does not grow with history.
 */
export async function deleteUnreferencedUploads({
  db,
  caller,
  now,
  fileStore,
}: FileContext): Promise<void> {
  const urls = await fileStore.listTemporary({
    uploadedBy: caller.id,
    uploadedBefore: now - DAY_MS,
    limit: MAX_CHECKED_UPLOAD_COUNT,
  });
  await Promise.all(
    urls.map(async (url) => {
      if (await isReferenced(db, url)) await fileStore.setTemporary(url, false);
      else await fileStore.delete(url);
    }),
  );
}
