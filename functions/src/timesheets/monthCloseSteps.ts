// A company's timesheets exceed one transaction, so a close has three steps. After the first, the
// status "closing" refuses every change. A close that stops there can be run again, or reopened.
import { randomUUID } from 'node:crypto';

import { getTimesheetId, type TimesheetContent } from '@larkshift/domain/timesheets/timesheet';
import { ViolationError } from '@larkshift/domain/violations/violation';
import pMap from 'p-map';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';
import { calculateTimesheets } from './calculateTimesheets';
import { getMonthInterval } from './getMonthInterval';
import { loadCloseBlockers } from './loadCloseBlockers';
import { getPeriodReference } from './monthQueries';

const TIMESHEETS_PER_BATCH = 50;
const BATCH_CONCURRENCY = 4;

interface CloseAttempt {
  month: string;
  closeId: string;
}

/** Returns null when the month is already closed. */
export async function beginMonthClose(
  context: CallerContext,
  month: string,
): Promise<CloseAttempt | null> {
  const { db, caller, now } = context;
  const { timezone } = await loadCompany(context, caller.companyId);
  if (now < getMonthInterval(month, timezone).end) {
    throw new ViolationError('month_not_ended', { month });
  }

  const reference = getPeriodReference(context, month);
  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.status === 'closed') return null;
    const blockers = await loadCloseBlockers(context, month, transaction);
    if (blockers.length > 0) {
      throw new ViolationError('month_has_blockers', { month, blockerCount: blockers.length });
    }
    const attempt = { month, closeId: randomUUID() };
    const { companyId } = caller;
    transaction.set(reference, { id: reference.id, companyId, status: 'closing', ...attempt });
    return attempt;
  });
}

export async function storeTimesheets(
  context: CallerContext,
  { month, closeId }: CloseAttempt,
): Promise<TimesheetContent[]> {
  const { db, caller } = context;
  const timesheets = await calculateTimesheets(context, month);

  const writeBatch = async (firstIndex: number): Promise<void> => {
    const batch = db.batch();
    for (const content of timesheets.slice(firstIndex, firstIndex + TIMESHEETS_PER_BATCH)) {
      const id = getTimesheetId(content.employeeId, closeId);
      const timesheet = { ...content, id, companyId: caller.companyId, month, closeId };
      batch.set(getCollection(db, 'timesheets').doc(id), timesheet);
    }
    await batch.commit();
  };
  const firstIndexes = [...timesheets.keys()].filter((index) => index % TIMESHEETS_PER_BATCH === 0);
  await pMap(firstIndexes, writeBatch, { concurrency: BATCH_CONCURRENCY });
  return timesheets;
}

/** Publishes the attempt's timesheets, unless the month was reopened or closed again meanwhile. */
export function completeMonthClose(
  context: CallerContext,
  { month, closeId }: CloseAttempt,
  timesheets: TimesheetContent[],
): Promise<void> {
  const reference = getPeriodReference(context, month);
  const workedMinutes = timesheets.reduce(
    (total, { summary }) => total + summary.totals.workedMinutes,
    0,
  );
  return context.db.runTransaction(async (transaction) => {
    const period = (await transaction.get(reference)).data();
    if (period?.status === 'closed') return;
    if (period?.closeId !== closeId) throw new ViolationError('month_close_superseded', { month });

    transaction.set(reference, { ...period, status: 'closed' });
    appendAuditEntry(context, transaction, {
      action: 'month_closed',
      subjectName: '',
      after: { month, employeeCount: timesheets.length, workedMinutes },
    });
  });
}
