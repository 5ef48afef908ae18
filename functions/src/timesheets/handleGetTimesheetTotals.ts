import type { Interval } from '@larkshift/domain/records/fieldSchemas';
import { getMonthRange } from '@larkshift/domain/time/calendarDates';
import { DAY_MS } from '@larkshift/domain/time/durations';
import type { TimesheetTotals } from '@larkshift/domain/timesheets/contracts';
import { getCompletedCloseId } from '@larkshift/domain/timesheets/payrollPeriod';
import { AggregateField } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';
import { getMonthInterval } from './getMonthInterval';
import { buildDateRangeQuery, getPeriodReference } from './monthQueries';
import { sumLeaveMinutes } from './sumLeaveMinutes';
import { aggregateQueries, applyScope, getCallerScope } from './timesheetScope';

async function countEmployedPeople(
  { db, caller }: CallerContext,
  { start, end }: Interval,
): Promise<number> {
  let people = getCollection(db, 'employees').where('companyId', '==', caller.companyId);
  if (caller.role !== 'hr') people = people.where('managerId', '==', caller.id);
  const [invitedCount, earlierLeaverCount] = await Promise.all([
    aggregateQueries([people.where('invitedAt', '<', new Date(end))], AggregateField.count()),
    aggregateQueries([people.where('deactivatedAt', '<', new Date(start))], AggregateField.count()),
  ]);
  return invitedCount - earlierLeaverCount;
}

async function sumStoredTimesheets(
  { db, caller }: CallerContext,
  closeId: string,
): Promise<TimesheetTotals> {
  const queries = applyScope(
    getCollection(db, 'timesheets').where('closeId', '==', closeId),
    getCallerScope(caller),
  );
  const sumTotal = (name: string): Promise<number> =>
    aggregateQueries(queries, AggregateField.sum(`summary.totals.${name}`));
  const [personCount, workedMinutes, scheduledMinutes, differenceMinutes] = await Promise.all([
    aggregateQueries(queries, AggregateField.count()),
    sumTotal('workedMinutes'),
    sumTotal('scheduledMinutes'),
    sumTotal('differenceMinutes'),
  ]);
  return { personCount, workedMinutes, scheduledMinutes, differenceMinutes };
}

async function sumOpenMonth(context: CallerContext, month: string): Promise<TimesheetTotals> {
  const { db, caller, now } = context;
  const scope = getCallerScope(caller);
  const interval = getMonthInterval(month, (await loadCompany(context, caller.companyId)).timezone);
  const sumMonthField = (collectionName: 'shifts' | 'workDays', name: string): Promise<number> =>
    aggregateQueries(
      applyScope(buildDateRangeQuery(db, collectionName, getMonthRange(month)), scope),
      AggregateField.sum(name),
    );

  const [personCount, workedMinutes, theoreticalMinutes, leaveMinutes] = await Promise.all([
    countEmployedPeople(context, interval),
    sumMonthField('workDays', 'workedMinutes'),
    sumMonthField('shifts', 'theoreticalMinutes'),
    sumLeaveMinutes(db, scope, month),
  ]);
  const scheduledMinutes = theoreticalMinutes - leaveMinutes;
  // The last date's night shifts run into the first day of the next month.
  const haveShiftsEnded = now >= interval.end + DAY_MS;
  const differenceMinutes = haveShiftsEnded ? workedMinutes - scheduledMinutes : null;
  return { personCount, workedMinutes, scheduledMinutes, differenceMinutes };
}

/** Equals the sum of the month's timesheet rows, without reading each day and shift. */
export async function handleGetTimesheetTotals(
  context: CallerContext,
  { month }: { month: string },
): Promise<TimesheetTotals> {
  const closeId = getCompletedCloseId((await getPeriodReference(context, month).get()).data());
  return closeId ? sumStoredTimesheets(context, closeId) : sumOpenMonth(context, month);
}
