import {
  type RateLimitedCollection,
  WRITE_LIMIT_WINDOW_MINUTES,
  WRITE_LIMITS,
} from '@larkshift/domain/records/writeLimits';
import { MINUTE_MS } from '@larkshift/domain/time/durations';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

const WINDOW_MS = WRITE_LIMIT_WINDOW_MINUTES * MINUTE_MS;

/** Blocks the author's further writes once they reach the limit. Stored records are unaffected. */
export async function enforceWriteLimit(
  { db, now }: ServerContext,
  collectionName: RateLimitedCollection,
  { companyId, authorId }: { companyId: string; authorId: string },
): Promise<void> {
  const { maxCount, authorField, instantField, blockField } = WRITE_LIMITS[collectionName];
  const recentRecords = await getCollection(db, collectionName)
    .where('companyId', '==', companyId)
    .where(authorField, '==', authorId)
    .where(instantField, '>', new Date(now - WINDOW_MS))
    .orderBy(instantField, 'desc')
    .limit(maxCount)
    .count()
    .get();
  if (recentRecords.data().count < maxCount) return;

  const reference = getCollection(db, 'employees').doc(authorId);
  const author = (await reference.get()).data();
  // The remaining triggers of a burst must not extend the block.
  if (!author || (author[blockField] ?? 0) > now) return;
  await reference.update({ [blockField]: new Date(now + WINDOW_MS) });
}
