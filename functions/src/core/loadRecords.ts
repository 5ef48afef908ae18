import type { Company } from '@larkshift/domain/company/company';
import type {
  CollectionName,
  CollectionRecords,
} from '@larkshift/domain/records/collectionSchemas';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from './collections';
import type { CallerContext, ServerContext } from './context';

export async function loadCompany(
  { db }: ServerContext,
  companyId: string,
  transaction?: Transaction,
): Promise<Company> {
  const reference = getCollection(db, 'companies').doc(companyId);
  const company = (await (transaction?.get(reference) ?? reference.get())).data();
  if (!company) throw new ViolationError('not_found', { collectionName: 'companies' });
  return company;
}

/**
 * Loads a record that a caller named by id. Another company's record is reported as missing, so
 * that the error does not reveal whether the id exists.
 */
export async function loadCompanyRecord<Name extends Exclude<CollectionName, 'companies'>>(
  { db, caller }: CallerContext,
  collectionName: Name,
  id: string,
  transaction?: Transaction,
): Promise<CollectionRecords[Name]> {
  const reference = getCollection(db, collectionName).doc(id);
  const record = (await (transaction?.get(reference) ?? reference.get())).data();
  if (!record || record.companyId !== caller.companyId) {
    throw new ViolationError('not_found', { collectionName, id });
  }
  return record;
}
