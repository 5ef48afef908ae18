import { getMonthRange } from '@larkshift/domain/time/calendarDates';
import { type CloseBlocker, findCloseBlockers } from '@larkshift/domain/timesheets/closeBlocker';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallerContext } from '../core/context';
import { buildDateRangeQuery, buildMonthRequestsQuery } from './monthQueries';
import { getCallerScope, loadScopedRecords } from './timesheetScope';

/** Reads only unclosed days and pending requests, so the cost does not depend on the month's size. */
export async function loadCloseBlockers(
  { db, caller, now }: CallerContext,
  month: string,
  transaction?: Transaction,
): Promise<CloseBlocker[]> {
  const scope = getCallerScope(caller);
  const monthDays = buildDateRangeQuery(db, 'workDays', getMonthRange(month));
  const [workDays, requests] = await Promise.all([
    loadScopedRecords(monthDays.where('hasUnclosedSession', '==', true), scope, transaction),
    loadScopedRecords(buildMonthRequestsQuery(db, month, 'pending'), scope, transaction),
  ]);
  return findCloseBlockers({ month, now, workDays, requests });
}
