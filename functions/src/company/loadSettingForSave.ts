import { MAX_SETTING_RECORD_COUNT } from '@larkshift/domain/company/company';
import type { CollectionRecords } from '@larkshift/domain/records/collectionSchemas';
import { normalizeSearchText } from '@larkshift/domain/search/normalizeSearchText';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';

/**
 * Returns the center or activity that a save replaces, or undefined for a new id. It refuses
 * another company's id, a name that another record has, and a record beyond the limit.
 */
export async function loadSettingForSave<Name extends 'centers' | 'activities'>(
  { db, caller }: CallerContext,
  transaction: Transaction,
  collectionName: Name,
  { id, name }: { id: string; name: string },
): Promise<CollectionRecords[Name] | undefined> {
  const collection = getCollection(db, collectionName);
  const previous = (await transaction.get(collection.doc(id))).data();
  if (previous && previous.companyId !== caller.companyId) {
    throw new ViolationError('not_found', { collectionName, id });
  }

  const otherRecords = listRecords(
    await transaction.get(collection.where('companyId', '==', caller.companyId)),
  ).filter((record) => record.id !== id);
  if (otherRecords.length >= MAX_SETTING_RECORD_COUNT) {
    throw new ViolationError('too_many_settings', { maximum: MAX_SETTING_RECORD_COUNT });
  }
  const nameKey = normalizeSearchText(name);
  const namesake = otherRecords.find((record) => normalizeSearchText(record.name) === nameKey);
  if (namesake) throw new ViolationError('name_in_use', { name: namesake.name });
  return previous;
}
