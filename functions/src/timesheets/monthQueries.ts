import type { CollectionRecords } from '@larkshift/domain/records/collectionSchemas';
import { fromStoredFields } from '@larkshift/domain/records/storedFields';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { shiftSchema } from '@larkshift/domain/shifts/shift';
import { type DateRange, getMonthRange } from '@larkshift/domain/time/calendarDates';
import { getPayrollPeriodId, type PayrollPeriod } from '@larkshift/domain/timesheets/payrollPeriod';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadScopedRecords, type TimesheetScope } from './timesheetScope';

const scheduledShiftSchema = shiftSchema.pick({
  employeeId: true,
  date: true,
  end: true,
  theoreticalMinutes: true,
});

export function getPeriodReference(
  { db, caller }: CallerContext,
  month: string,
): DocumentReference<PayrollPeriod> {
  return getCollection(db, 'payrollPeriods').doc(getPayrollPeriodId(caller.companyId, month));
}

export function buildDateRangeQuery<Name extends 'holidays' | 'shifts' | 'workDays'>(
  db: Firestore,
  collectionName: Name,
  { startDate, endDate }: DateRange,
): Query<CollectionRecords[Name]> {
  return getCollection(db, collectionName)
    .where('date', '>=', startDate)
    .where('date', '<=', endDate);
}

/** Selects the requests that have a date in the month. */
export function buildMonthRequestsQuery(
  db: Firestore,
  month: string,
  status: EmployeeRequest['status'],
): Query<EmployeeRequest> {
  const { startDate, endDate } = getMonthRange(month);
  return getCollection(db, 'requests')
    .where('status', '==', status)
    .where('endDate', '>=', startDate)
    .where('startDate', '<=', endDate);
}

/** Transfers only the fields that scheduled time depends on. */
export async function loadScheduledShifts(
  db: Firestore,
  scope: TimesheetScope,
  range: DateRange,
): Promise<z.infer<typeof scheduledShiftSchema>[]> {
  const fieldNames = Object.keys(scheduledShiftSchema.shape);
  const query = buildDateRangeQuery(db, 'shifts', range)
    .withConverter(null)
    .select(...fieldNames);
  const storedShifts = await loadScopedRecords(query, scope);
  return storedShifts.map((fields) => scheduledShiftSchema.parse(fromStoredFields(fields)));
}
