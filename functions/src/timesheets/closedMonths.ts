import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import { getPayrollPeriodId, type PayrollPeriod } from '@larkshift/domain/timesheets/payrollPeriod';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { loadRecordBatch } from '../core/loadRecordBatch';

interface MonthLookup {
  companyId: string;
  dates: string[];
}

export function listPayrollPeriodIds({ companyId, dates }: MonthLookup): string[] {
  return dates.map((date) => getPayrollPeriodId(companyId, getDateMonth(date)));
}

export function selectClosedMonths(periods: PayrollPeriod[]): string[] {
  return periods.filter((period) => period.status !== 'open').map((period) => period.month);
}

/** Reads inside `transaction`, which serializes the caller's change against month close. */
export async function findClosedMonths(
  { db }: ServerContext,
  transaction: Transaction,
  lookup: MonthLookup,
): Promise<string[]> {
  const batch = await loadRecordBatch(
    db,
    { payrollPeriods: listPayrollPeriodIds(lookup) },
    transaction,
  );
  return selectClosedMonths(batch('payrollPeriods'));
}

export async function assertMonthsOpen(
  context: ServerContext,
  transaction: Transaction,
  lookup: MonthLookup,
): Promise<void> {
  const [month] = await findClosedMonths(context, transaction, lookup);
  if (month) throw new ViolationError('month_closed', { month });
}
