import type { RecordQuery } from './recordQuery';

/** Yields one record when the company has any. */
export function buildAnyRecordQuery<Name extends 'holidays' | 'shifts'>(
  collectionName: Name,
  companyId: string,
): RecordQuery<Name> {
  return { collectionName, filters: [['companyId', '==', companyId]], limit: 1 };
}
