import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import { getPayrollPeriodId } from '@larkshift/domain/timesheets/payrollPeriod';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

interface MonthLookup {
  companyId: string;
  dates: string[];
}

/** Reads inside `transaction`, which serializes the caller's change against month close. */
export async function findClosedMonths(
  { db }: ServerContext,
  transaction: Transaction,
  { companyId, dates }: MonthLookup,
): Promise<string[]> {
  const references = [...new Set(dates.map(getDateMonth))].map((month) =>
    getCollection(db, 'payrollPeriods').doc(getPayrollPeriodId(companyId, month)),
  );
  if (references.length === 0) return [];
  const snapshots = await transaction.getAll(...references);
  return snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    .filter((period) => period.status !== 'open')
    .map((period) => period.month);
}

export async function assertMonthsOpen(
  context: ServerContext,
  transaction: Transaction,
  lookup: MonthLookup,
): Promise<void> {
  const [month] = await findClosedMonths(context, transaction, lookup);
  if (month) throw new ViolationError('month_closed', { month });
}
