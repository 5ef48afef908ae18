import type { WorkDay } from '@larkshift/domain/clock/workDay';
import { getMonthRange } from '@larkshift/domain/time/calendarDates';
import { type CloseBlocker, findCloseBlockers } from '@larkshift/domain/timesheets/closeBlocker';
import { AggregateField, type Query, type Transaction } from 'firebase-admin/firestore';

import type { CallerContext } from '../core/context';
import { buildDateRangeQuery, buildMonthRequestsQuery } from './monthQueries';
import { aggregateQueries, applyScope, getCallerScope, loadScopedRecords } from './timesheetScope';

function buildUnclosedDaysQuery({ db }: CallerContext, month: string): Query<WorkDay> {
  const monthDays = buildDateRangeQuery(db, 'workDays', getMonthRange(month));
  return monthDays.where('hasUnclosedSession', '==', true);
}

/** Reads two counts. The query selects the expired days, or all unclosed ones if it cannot. */
async function resolveExpiredDaysQuery(
  context: CallerContext,
  month: string,
): Promise<Query<WorkDay>> {
  const { db, caller, now } = context;
  const countDays = (query: Query<WorkDay>): Promise<number> =>
    aggregateQueries(applyScope(query, getCallerScope(caller)), AggregateField.count());

  const unclosedDays = buildUnclosedDaysQuery(context, month);
  const daysWithExpiry = buildDateRangeQuery(db, 'workDays', getMonthRange(month))
    .where('unclosedExpiresAt', '>=', new Date(0))
    .orderBy('unclosedExpiresAt');
  const [unclosedCount, expiryCount] = await Promise.all([
    countDays(unclosedDays),
    countDays(daysWithExpiry),
  ]);
  // A day stored before version 1.2.0 has no unclosedExpiresAt.
  if (expiryCount < unclosedCount) return unclosedDays;
  return daysWithExpiry.where('unclosedExpiresAt', '<=', new Date(now));
}

async function loadBlockers(
  { db, caller, now }: CallerContext,
  month: string,
  daysQuery: Query<WorkDay>,
  transaction?: Transaction,
): Promise<CloseBlocker[]> {
  const scope = getCallerScope(caller);
  const [workDays, requests] = await Promise.all([
    loadScopedRecords(daysQuery, scope, transaction),
    loadScopedRecords(buildMonthRequestsQuery(db, month, 'pending'), scope, transaction),
  ]);
  return findCloseBlockers({ month, now, workDays, requests });
}

/** Reads only unclosed days and pending requests, so the cost does not depend on the month's size. */
export function loadCloseBlockers(
  context: CallerContext,
  month: string,
  transaction?: Transaction,
): Promise<CloseBlocker[]> {
  return loadBlockers(context, month, buildUnclosedDaysQuery(context, month), transaction);
}

/** Until the month ends, a session in progress needs no attention, and is not read. */
export async function loadRunningMonthBlockers(
  context: CallerContext,
  month: string,
): Promise<CloseBlocker[]> {
  const blockers = await loadBlockers(
    context,
    month,
    await resolveExpiredDaysQuery(context, month),
  );
  return blockers.filter(({ type }) => type !== 'open_session');
}
