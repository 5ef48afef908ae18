import type { Employee } from '@larkshift/domain/employees/employee';
import { expandToWholeYears, listYears } from '@larkshift/domain/requests/dateRanges';
import { type EmployeeRequest, isActiveLeave } from '@larkshift/domain/requests/employeeRequest';
import { getLeaveBalanceId, type LeaveBalance } from '@larkshift/domain/requests/leaveBalance';
import type { LeaveRecords } from '@larkshift/domain/requests/leaveRecords';
import { type DateRange, getEnclosingRange } from '@larkshift/domain/time/calendarDates';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { ServerContext } from '../core/context';
import { buildHolidaysQuery } from '../holidays/buildHolidaysQuery';
import { buildRequestsInRangeQuery } from './buildRequestsInRangeQuery';

export async function loadActiveLeave(
  { db }: ServerContext,
  transaction: Transaction,
  employee: Employee,
  range: DateRange,
): Promise<EmployeeRequest[]> {
  const query = buildRequestsInRangeQuery(db, employee.companyId, range);
  const snapshot = await transaction.get(query.where('employeeId', '==', employee.id));
  return listRecords(snapshot).filter(isActiveLeave);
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

/** `dates` must not be empty. */
export async function loadLeaveRecords(
  context: ServerContext,
  transaction: Transaction,
  employee: Employee,
  dates: string[],
): Promise<LeaveRecords> {
  const range = getEnclosingRange(dates);
  const holidaysQuery = buildHolidaysQuery(context.db, employee.companyId, range);
  const [requests, holidays, balances] = await Promise.all([
    loadActiveLeave(context, transaction, employee, expandToWholeYears(range)),
    transaction.get(holidaysQuery).then(listRecords),
    Promise.all(
      listYears(dates).map((year) => loadLeaveBalance(context, transaction, employee, year)),
    ),
  ]);
  return { employee, requests, holidays, balances };
}
