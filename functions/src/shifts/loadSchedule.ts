import type { Holiday } from '@larkshift/domain/holidays/holiday';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ShiftSelection } from '@larkshift/domain/shifts/contracts';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { sortShifts } from '@larkshift/domain/shifts/sortShifts';
import { addDaysToDate, type DateRange } from '@larkshift/domain/time/calendarDates';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { buildHolidaysQuery } from '../holidays/buildHolidaysQuery';
import { buildRequestsInRangeQuery } from '../requests/buildRequestsInRangeQuery';

/** One day for a night shift, and one for dates stored before a change of timezone. */
const OVERLAP_MARGIN_DAY_COUNT = 2;

interface EmployeeDates extends DateRange {
  employeeId: string;
}

export async function loadShifts(
  { db, caller }: CallerContext,
  transaction: Transaction,
  { employeeId, startDate, endDate }: EmployeeDates,
): Promise<Shift[]> {
  const query = getCollection(db, 'shifts')
    .where('companyId', '==', caller.companyId)
    .where('employeeId', '==', employeeId)
    .where('date', '>=', startDate)
    .where('date', '<=', endDate);
  return sortShifts(listRecords(await transaction.get(query)));
}

/** Reading these in `transaction` serializes concurrent saves for one employee. */
export function loadOverlapCandidates(
  context: CallerContext,
  transaction: Transaction,
  { employeeId, startDate, endDate }: EmployeeDates,
): Promise<Shift[]> {
  return loadShifts(context, transaction, {
    employeeId,
    startDate: addDaysToDate(startDate, -OVERLAP_MARGIN_DAY_COUNT),
    endDate: addDaysToDate(endDate, OVERLAP_MARGIN_DAY_COUNT),
  });
}

/** Returns the named shift, and all the selected shifts with it first. */
export async function loadSelectedShifts(
  context: CallerContext,
  transaction: Transaction,
  { shiftId, scope }: ShiftSelection,
): Promise<{ shift: Shift; selectedShifts: Shift[] }> {
  const shift = await loadCompanyRecord(context, 'shifts', shiftId, transaction);
  if (scope === 'one' || shift.seriesId === null) return { shift, selectedShifts: [shift] };

  const seriesQuery = getCollection(context.db, 'shifts')
    .where('employeeId', '==', shift.employeeId)
    .where('seriesId', '==', shift.seriesId);
  const seriesShifts = sortShifts(listRecords(await transaction.get(seriesQuery)));
  return { shift, selectedShifts: seriesShifts.filter(({ start }) => start >= shift.start) };
}

export async function loadRequests(
  { db, caller }: CallerContext,
  { employeeId, ...range }: EmployeeDates,
): Promise<EmployeeRequest[]> {
  const query = buildRequestsInRangeQuery(db, caller.companyId, range);
  return listRecords(await query.where('employeeId', '==', employeeId).get());
}

export async function loadHolidays(
  { db, caller }: CallerContext,
  range: DateRange,
): Promise<Holiday[]> {
  return listRecords(await buildHolidaysQuery(db, caller.companyId, range).get());
}
