import { groupIntoBuckets } from '@larkshift/domain/shifts/groupIntoBuckets';
import pMap from 'p-map';

import { getCollection, listRecords } from '../core/collections';
import type { ServerContext } from '../core/context';

const CONCURRENT_TRANSACTION_COUNT = 4;

/** Returns the number of shifts. Reading them in the transaction serializes it against edits. */
function rebuildEmployeeBuckets({ db }: ServerContext, employeeId: string): Promise<number> {
  const collection = getCollection(db, 'shiftBuckets');
  return db.runTransaction(async (transaction) => {
    const [shifts, storedBuckets] = await Promise.all([
      transaction.get(getCollection(db, 'shifts').where('employeeId', '==', employeeId)),
      transaction.get(collection.where('employeeId', '==', employeeId).select()),
    ]);
    const buckets = groupIntoBuckets(listRecords(shifts));
    for (const { id, ref } of storedBuckets.docs) {
      if (!buckets.has(id)) transaction.delete(ref);
    }
    for (const [id, bucket] of buckets) transaction.set(collection.doc(id), bucket);
    return shifts.size;
  });
}

/**
 * For an operator's command. Until it ends, the server queries the company's shifts instead, so it
 * can run while people clock, and can be interrupted and repeated. Returns the number of shifts.
 */
export async function rebuildShiftBuckets(
  context: ServerContext,
  companyId: string,
): Promise<number> {
  const company = getCollection(context.db, 'companies').doc(companyId);
  await company.update({ hasShiftBuckets: false });
  const employees = getCollection(context.db, 'employees').where('companyId', '==', companyId);
  const shiftCounts = await pMap(
    (await employees.select().get()).docs,
    ({ id }) => rebuildEmployeeBuckets(context, id),
    { concurrency: CONCURRENT_TRANSACTION_COUNT },
  );
  await company.update({ hasShiftBuckets: true });
  return shiftCounts.reduce((total, shiftCount) => total + shiftCount, 0);
}
