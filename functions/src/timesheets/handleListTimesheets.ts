import { MAX_SEARCH_PREFIX_LENGTH } from '@larkshift/domain/employees/buildSearchFields';
import type { Employee } from '@larkshift/domain/employees/employee';
import { normalizeSearchText } from '@larkshift/domain/search/normalizeSearchText';
import type { listTimesheetsContract, TimesheetPage } from '@larkshift/domain/timesheets/contracts';
import { getCompletedCloseId } from '@larkshift/domain/timesheets/payrollPeriod';
import { getTimesheetId, type Timesheet } from '@larkshift/domain/timesheets/timesheet';
import { toTimesheetRow } from '@larkshift/domain/timesheets/toTimesheetRow';
import { FieldPath } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { calculateTimesheets } from './calculateTimesheets';
import { getPeriodReference } from './monthQueries';

const PAGE_SIZE = 20;

type ListInput = z.output<typeof listTimesheetsContract.input>;

async function loadEmployeePage(
  { db, caller }: CallerContext,
  { searchText, cursor }: ListInput,
): Promise<Employee[]> {
  const searchPrefix = normalizeSearchText(searchText).slice(0, MAX_SEARCH_PREFIX_LENGTH);
  let query = getCollection(db, 'employees').where('companyId', '==', caller.companyId);
  if (caller.role !== 'hr') query = query.where('managerId', '==', caller.id);
  if (searchPrefix) query = query.where('searchPrefixes', 'array-contains', searchPrefix);
  query = query.orderBy('sortName').orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  if (cursor) query = query.startAfter(cursor.sortName, cursor.employeeId);
  return listRecords(await query.get());
}

async function loadStoredTimesheets(
  { db }: CallerContext,
  closeId: string,
  employees: Employee[],
): Promise<Timesheet[]> {
  const collection = getCollection(db, 'timesheets');
  const snapshots = await Promise.all(
    employees.map(({ id }) => collection.doc(getTimesheetId(id, closeId)).get()),
  );
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}

export async function handleListTimesheets(
  context: CallerContext,
  input: ListInput,
): Promise<TimesheetPage> {
  const [periodSnapshot, employees] = await Promise.all([
    getPeriodReference(context, input.month).get(),
    loadEmployeePage(context, input),
  ]);
  const lastEmployee = employees.at(-1);
  if (!lastEmployee) return { rows: [], nextCursor: null };

  const closeId = getCompletedCloseId(periodSnapshot.data());
  const timesheets = closeId
    ? await loadStoredTimesheets(context, closeId, employees)
    : await calculateTimesheets(context, input.month, employees);
  const nextCursor =
    employees.length === PAGE_SIZE
      ? { sortName: lastEmployee.sortName, employeeId: lastEmployee.id }
      : null;

  // An empty page would not extend the list, and so would never make the app ask for the next.
  if (timesheets.length === 0 && nextCursor) {
    return handleListTimesheets(context, { ...input, cursor: nextCursor });
  }
  return { rows: timesheets.map(toTimesheetRow), nextCursor };
}
