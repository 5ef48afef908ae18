import type { Employee } from '@larkshift/domain/employees/employee';
import type { Holiday } from '@larkshift/domain/holidays/holiday';
import { getDateMonth, isDateInRange, listDates } from '@larkshift/domain/time/calendarDates';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { findClosedMonths } from '../timesheets/closedMonths';
import { loadActiveLeave, loadLeaveRecords } from './loadLeaveRecords';
import { writeLeaveChange } from './writeLeaveChange';

const LAST_SUPPORTED_DATE = '2099-12-31';

interface LeaveRecount {
  /** With the new weekdays and default center, when the transaction changes them. */
  employee: Employee;
  startDate: string;
  /** Omit it to count every later date. */
  endDate?: string;
  /** Restricts the recount to these dates of the range. */
  onlyDates?: string[];
  /** All holidays of the range, when the transaction changes them and cannot read them back. */
  holidays?: Holiday[];
}

/**
 * Counts one employee's leave again in a date range, closed months excepted. It only reads; the
 * returned function writes the requests and balances, and notifies the employee of each change.
 */
export async function prepareLeaveRecount(
  context: ServerContext,
  transaction: Transaction,
  { employee, startDate, endDate = LAST_SUPPORTED_DATE, onlyDates, holidays }: LeaveRecount,
): Promise<() => void> {
  const range = { startDate, endDate };
  const requests = await loadActiveLeave(context, transaction, employee, range);
  const leaveDates = [...new Set(requests.flatMap(listDates))]
    .filter((date) => isDateInRange(date, range) && (onlyDates?.includes(date) ?? true))
    .sort();
  const closedMonths = await findClosedMonths(context, transaction, {
    companyId: employee.companyId,
    dates: leaveDates,
  });
  const dates = leaveDates.filter((date) => !closedMonths.includes(getDateMonth(date)));
  if (dates.length === 0) return () => undefined;

  const storedRecords = await loadLeaveRecords(context, transaction, employee, dates);
  const records = { ...storedRecords, holidays: holidays ?? storedRecords.holidays };
  return () => writeLeaveChange(context, transaction, { records, dates });
}
