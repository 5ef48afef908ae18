import type { Employee } from '@larkshift/domain/employees/employee';
import { expandToWholeYears, listYears } from '@larkshift/domain/requests/dateRanges';
import { type EmployeeRequest, isActiveLeave } from '@larkshift/domain/requests/employeeRequest';
import { getLeaveBalanceId, type LeaveBalance } from '@larkshift/domain/requests/leaveBalance';
import type { LeaveRecords } from '@larkshift/domain/requests/leaveRecords';
import type { DateRange } from '@larkshift/domain/time/calendarDates';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { ServerContext } from '../core/context';

export async function loadActiveLeave(
  { db }: ServerContext,
  transaction: Transaction,
  employee: Employee,
  { startDate, endDate }: DateRange,
): Promise<EmployeeRequest[]> {
  const query = getCollection(db, 'requests')
    .where('companyId', '==', employee.companyId)
    .where('employeeId', '==', employee.id)
    .where('endDate', '>=', startDate)
    .where('startDate', '<=', endDate);
  return listRecords(await transaction.get(query)).filter(isActiveLeave);
}

/** Returns an empty balance for a year that has no record yet. */
export async function loadLeaveBalance(
  { db }: ServerContext,
  transaction: Transaction,
  { id: employeeId, companyId }: Employee,
  year: number,
): Promise<LeaveBalance> {
  const id = getLeaveBalanceId(employeeId, year);
  const balance = (await transaction.get(getCollection(db, 'leaveBalances').doc(id))).data();
  const emptyTotals = { takenDays: 0, pendingDays: 0, adjustments: [] };
  return balance ?? { id, companyId, employeeId, year, ...emptyTotals };
}

/** `dates` must be in ascending order and not empty. */
export async function loadLeaveRecords(
  context: ServerContext,
  transaction: Transaction,
  employee: Employee,
  dates: string[],
): Promise<LeaveRecords> {
  const [startDate] = dates;
  const endDate = dates.at(-1);
  if (!startDate || !endDate) throw new RangeError('dates is empty');

  const holidaysQuery = getCollection(context.db, 'holidays')
    .where('companyId', '==', employee.companyId)
    .where('date', '>=', startDate)
    .where('date', '<=', endDate);
  const [requests, holidays, balances] = await Promise.all([
    loadActiveLeave(context, transaction, employee, expandToWholeYears({ startDate, endDate })),
    transaction.get(holidaysQuery).then(listRecords),
    Promise.all(
      listYears(dates).map((year) => loadLeaveBalance(context, transaction, employee, year)),
    ),
  ]);
  return { employee, requests, holidays, balances };
}
