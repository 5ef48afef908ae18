import type { Employee } from '@larkshift/domain/employees/employee';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { buildActiveHrQuery } from './buildActiveHrQuery';

export async function isLastHrAdministrator(
  { db }: ServerContext,
  transaction: Transaction,
  { companyId, role, active }: Employee,
): Promise<boolean> {
  if (role !== 'hr' || !active) return false;
  return (await transaction.get(buildActiveHrQuery(db, companyId).limit(2))).size < 2;
}
