import type { Company } from '@larkshift/domain/company/company';
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadRecordBatch } from '../core/loadRecordBatch';
import { loadCompany } from '../core/loadRecords';
import { calculatePresence } from './calculatePresence';
import { writePresence } from './presenceWrites';

/** Bounds the number of people whose clock events wait for one transaction. */
const EMPLOYEES_PER_TRANSACTION = 10;
const CONCURRENT_TRANSACTION_COUNT = 8;

async function listIds<Model>(query: Query<Model>): Promise<string[]> {
  return (await query.select().get()).docs.map(({ id }) => id);
}

async function countDocuments<Model>(query: Query<Model>): Promise<number> {
  return (await query.count().get()).data().count;
}

/** An employee who was created before version 1.2.0 can lack a record. */
async function listMissingIds({ db, caller }: CallerContext): Promise<string[]> {
  const employees = getCollection(db, 'employees').where('companyId', '==', caller.companyId);
  const presences = getCollection(db, 'presences').where('companyId', '==', caller.companyId);
  // In this order, an invite between the two counts cannot look like a missing record.
  const employeeCount = await countDocuments(employees);
  if ((await countDocuments(presences)) >= employeeCount) return [];

  const presenceIds = new Set(await listIds(presences));
  return (await listIds(employees)).filter((id) => !presenceIds.has(id));
}

function listStaleIds({ db, caller, now }: CallerContext): Promise<string[]> {
  const presences = getCollection(db, 'presences').where('companyId', '==', caller.companyId);
  return listIds(presences.where('staleAt', '<=', new Date(now)));
}

/** Reading the employees' records in the transaction serializes the rebuild against their changes. */
function rebuildPresences(context: CallerContext, company: Company, ids: string[]): Promise<void> {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const batch = await loadRecordBatch(db, { employees: ids, clockStates: ids }, transaction);
    const clockStates = batch('clockStates');
    const records = await Promise.all(
      batch('employees').map((employee) => {
        const clockState = clockStates.find(({ id }) => id === employee.id) ?? null;
        return calculatePresence(context, transaction, { company, employee, clockState });
      }),
    );
    for (const record of records) writePresence(context, transaction, record);
  });
}

/** Makes every presence record of the caller's company current. An interrupted call resumes. */
export async function rebuildStalePresences(context: CallerContext): Promise<void> {
  const ids = (await Promise.all([listStaleIds(context), listMissingIds(context)])).flat();
  if (ids.length === 0) return;

  const company = await loadCompany(context, context.caller.companyId);
  const idGroups: string[][] = [];
  for (let index = 0; index < ids.length; index += EMPLOYEES_PER_TRANSACTION) {
    idGroups.push(ids.slice(index, index + EMPLOYEES_PER_TRANSACTION));
  }
  await pMap(idGroups, (idGroup) => rebuildPresences(context, company, idGroup), {
    concurrency: CONCURRENT_TRANSACTION_COUNT,
  });
}
