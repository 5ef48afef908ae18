import type { ClockResult } from '@larkshift/domain/clock/contracts';
import type { ClockRecords } from '@larkshift/domain/clock/decideClockEvents';
import { type ClockSettings, rankClockInCenterIds } from '@larkshift/domain/clock/planClockIn';
import {
  resolveWorkDate,
  SHIFT_WINDOW_AFTER_MS,
  SHIFT_WINDOW_BEFORE_MS,
} from '@larkshift/domain/clock/resolveWorkDate';
import type { StampedTap } from '@larkshift/domain/clock/stampClockTap';
import { getWorkDayId } from '@larkshift/domain/clock/workDay';
import type { Center } from '@larkshift/domain/company/center';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { DAY_MS } from '@larkshift/domain/time/durations';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadRecordBatch, type RecordBatch } from '../core/loadRecordBatch';
import { listPayrollPeriodIds, selectClosedMonths } from '../timesheets/closedMonths';

const MAX_SHIFT_DURATION_MS = DAY_MS;

/** Covers the shift that ended last, the current one and the next. */
const MAX_SHIFTS_PER_TAP = 3;

async function loadShifts({ db, caller }: CallerContext, taps: StampedTap[]): Promise<Shift[]> {
  const times = taps.map((tap) => tap.at);
  const earliestStart = Math.min(...times) - SHIFT_WINDOW_AFTER_MS - MAX_SHIFT_DURATION_MS;
  const query = getCollection(db, 'shifts')
    .where('employeeId', '==', caller.id)
    .where('start', '>=', new Date(earliestStart))
    .where('start', '<=', new Date(Math.max(...times) + SHIFT_WINDOW_BEFORE_MS))
    .orderBy('start', 'desc')
    .limit(MAX_SHIFTS_PER_TAP * taps.length);
  return listRecords(await query.get());
}

/** Reads all of the company's centers only when the highest-ranked one cannot be used. */
async function loadCenters(
  { db, caller: { companyId } }: CallerContext,
  settings: Omit<ClockSettings, 'centers' | 'activities'>,
  clockIns: StampedTap[],
  chosenCenters: Center[],
): Promise<Center[]> {
  const rankedIds = clockIns.map((tap) => rankClockInCenterIds(settings, tap)[0]);
  const unreadIds = rankedIds.filter((id) => !clockIns.some((tap) => tap.centerId === id));
  const batch = await loadRecordBatch(db, { centers: unreadIds });
  const centers = [...chosenCenters, ...batch('centers')].filter(
    (center) => center.companyId === companyId,
  );
  const isSufficient = clockIns.every((tap, index) =>
    rankedIds[index]
      ? centers.some((center) => center.id === rankedIds[index] && !center.archived)
      : tap.fix === null,
  );
  if (isSufficient) return centers;
  return listRecords(await getCollection(db, 'centers').where('companyId', '==', companyId).get());
}

/** Reads outside the transaction, so that a company's clock-ins take no lock on shared settings. */
export async function loadClockSettings(
  context: CallerContext,
  taps: StampedTap[],
): Promise<ClockSettings> {
  const { db, caller: employee } = context;
  const clockIns = taps.filter((tap) => tap.type === 'in');
  const [shifts, batch] = await Promise.all([
    loadShifts(context, taps),
    loadRecordBatch(db, {
      companies: [employee.companyId],
      centers: clockIns.map((tap) => tap.centerId),
      activities: clockIns.map((tap) => tap.activityId),
    }),
  ]);
  const [company] = batch('companies');
  if (!company) throw new ViolationError('not_found', { collectionName: 'companies' });
  return {
    company,
    employee,
    shifts,
    centers: await loadCenters(context, { company, employee, shifts }, clockIns, batch('centers')),
    activities: batch('activities').filter((activity) => activity.companyId === company.id),
  };
}

function listStoredResults(batch: RecordBatch, employeeId: string): ClockResult[] {
  const results = [
    ...batch('clockEvents').map((event) => ({ status: 'stored', event }) as const),
    ...batch('rejectedClockEvents').map(
      (event) => ({ status: 'rejected', event, isRetained: true }) as const,
    ),
  ];
  if (results.some(({ event }) => event.employeeId !== employeeId)) {
    throw new ViolationError('forbidden');
  }
  return results;
}

export async function loadClockRecords(
  { db, caller: { id: employeeId, companyId } }: CallerContext,
  transaction: Transaction,
  settings: ClockSettings,
  taps: StampedTap[],
): Promise<ClockRecords> {
  const listDateRecordIds = (dates: string[]) => ({
    workDays: dates.map((date) => getWorkDayId(employeeId, date)),
    payrollPeriods: listPayrollPeriodIds({ companyId, dates }),
  });
  const { shifts, company } = settings;
  const tapIds = taps.map((tap) => tap.id);
  const tapDates = taps.map(
    ({ at }) => resolveWorkDate({ at, shifts, timezone: company.timezone }).date,
  );
  const batch = await loadRecordBatch(
    db,
    {
      clockStates: [employeeId],
      clockEvents: tapIds,
      rejectedClockEvents: tapIds,
      ...listDateRecordIds(tapDates),
    },
    transaction,
  );
  const [state = null] = batch('clockStates');
  const storedResults = listStoredResults(batch, employeeId);

  // A tap that continues a session belongs to that session's date, which can differ from its own.
  const continuesSession = taps.some((tap) => tap.type !== 'in');
  const sessionDates = [
    ...(continuesSession && state?.openSession ? [state.openSession.workDate] : []),
    ...storedResults.flatMap(({ status, event }) => (status === 'rejected' ? event.workDate : [])),
  ].filter((date) => !tapDates.includes(date));
  const sessionBatch = await loadRecordBatch(db, listDateRecordIds(sessionDates), transaction);

  const workDays = [...batch('workDays'), ...sessionBatch('workDays')];
  const closedMonths = selectClosedMonths([
    ...batch('payrollPeriods'),
    ...sessionBatch('payrollPeriods'),
  ]);
  return { ...settings, state, workDays, closedMonths, storedResults };
}
