import type { ClockState } from '@larkshift/domain/clock/clockState';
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
import type { CollectionRecords } from '@larkshift/domain/records/collectionSchemas';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { DAY_MS } from '@larkshift/domain/time/durations';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';
import { findClosedMonths } from '../timesheets/closedMonths';

const MAX_SHIFT_DURATION_MS = DAY_MS;

/** Covers the shift that ended last, the current one and the next. */
const MAX_SHIFTS_PER_TAP = 3;

type RecordName = 'activities' | 'centers' | 'clockEvents' | 'rejectedClockEvents' | 'workDays';

/** Returns the records that exist among `ids`. */
async function loadByIds<Name extends RecordName>(
  { db }: CallerContext,
  collectionName: Name,
  ids: (string | null | undefined)[],
  transaction?: Transaction,
): Promise<CollectionRecords[Name][]> {
  const collection = getCollection(db, collectionName);
  const references = [...new Set(ids)].flatMap((id) => (id ? collection.doc(id) : []));
  const snapshots = await (transaction && references.length > 0
    ? transaction.getAll(...references)
    : Promise.all(references.map((reference) => reference.get())));
  return snapshots.map((snapshot) => snapshot.data()).filter((record) => record !== undefined);
}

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
  context: CallerContext,
  settings: Omit<ClockSettings, 'centers' | 'activities'>,
  clockIns: StampedTap[],
): Promise<Center[]> {
  const { companyId } = context.caller;
  const rankedIds = clockIns.map((tap) => rankClockInCenterIds(settings, tap)[0]);
  const chosenIds = clockIns.map((tap) => tap.centerId);
  const centers = (await loadByIds(context, 'centers', [...rankedIds, ...chosenIds])).filter(
    (center) => center.companyId === companyId,
  );
  const isSufficient = clockIns.every((tap, index) =>
    rankedIds[index]
      ? centers.some((center) => center.id === rankedIds[index] && !center.archived)
      : tap.fix === null,
  );
  if (isSufficient) return centers;
  const query = getCollection(context.db, 'centers').where('companyId', '==', companyId);
  return listRecords(await query.get());
}

/** Reads outside the transaction, so that a company's clock-ins take no lock on shared settings. */
export async function loadClockSettings(
  context: CallerContext,
  taps: StampedTap[],
): Promise<ClockSettings> {
  const { caller: employee } = context;
  const clockIns = taps.filter((tap) => tap.type === 'in');
  const activityIds = clockIns.map((tap) => tap.activityId);
  const [company, shifts, activities] = await Promise.all([
    loadCompany(context, employee.companyId),
    loadShifts(context, taps),
    loadByIds(context, 'activities', activityIds),
  ]);
  return {
    company,
    employee,
    shifts,
    centers: await loadCenters(context, { company, employee, shifts }, clockIns),
    activities: activities.filter((activity) => activity.companyId === employee.companyId),
  };
}

async function loadStoredResults(
  context: CallerContext,
  transaction: Transaction,
  taps: StampedTap[],
): Promise<ClockResult[]> {
  const ids = taps.map((tap) => tap.id);
  const [events, rejectedEvents] = await Promise.all([
    loadByIds(context, 'clockEvents', ids, transaction),
    loadByIds(context, 'rejectedClockEvents', ids, transaction),
  ]);
  if ([...events, ...rejectedEvents].some((event) => event.employeeId !== context.caller.id)) {
    throw new ViolationError('forbidden');
  }
  return [
    ...events.map((event) => ({ status: 'stored', event }) as const),
    ...rejectedEvents.map((event) => ({ status: 'rejected', event, isRetained: true }) as const),
  ];
}

/** Returns every work date that decideClockEvents can assign to one of `taps`. */
function listCandidateDates(
  { shifts, company: { timezone } }: ClockSettings,
  state: ClockState | null,
  storedResults: ClockResult[],
  taps: StampedTap[],
): string[] {
  const continuesSession = taps.some((tap) => tap.type !== 'in');
  return [
    ...taps.map(({ at }) => resolveWorkDate({ at, shifts, timezone }).date),
    ...(continuesSession && state?.openSession ? [state.openSession.workDate] : []),
    ...storedResults.flatMap(({ status, event }) => (status === 'rejected' ? event.workDate : [])),
  ];
}

export async function loadClockRecords(
  context: CallerContext,
  transaction: Transaction,
  settings: ClockSettings,
  taps: StampedTap[],
): Promise<ClockRecords> {
  const { id: employeeId, companyId } = context.caller;
  const [stateSnapshot, storedResults] = await Promise.all([
    transaction.get(getCollection(context.db, 'clockStates').doc(employeeId)),
    loadStoredResults(context, transaction, taps),
  ]);
  const state = stateSnapshot.data() ?? null;

  const dates = listCandidateDates(settings, state, storedResults, taps);
  const workDayIds = dates.map((date) => getWorkDayId(employeeId, date));
  const [workDays, closedMonths] = await Promise.all([
    loadByIds(context, 'workDays', workDayIds, transaction),
    findClosedMonths(context, transaction, { companyId, dates }),
  ]);
  return { ...settings, state, workDays, closedMonths, storedResults };
}
