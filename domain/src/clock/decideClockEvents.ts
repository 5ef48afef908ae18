import { getDateMonth } from '../time/calendarDates';
import type { Violation } from '../violations/violation';
import { buildClockEvent } from './buildClockEvent';
import { addWorkDayFlags, appendToWorkDay, buildWorkDay } from './buildWorkDay';
import type { RejectedClockEvent } from './clockEvent';
import { type ClockState, getClockStatus } from './clockState';
import { advanceClockState, findTransitionViolation, MAX_JITTER_MS } from './clockTransitions';
import type { ClockResult } from './contracts';
import {
  applyExpiriesToEvent,
  applyExpiryToState,
  applyExpiryToWorkDay,
  type EarlyExpiry,
  findEarlyExpiry,
} from './earlyExpiry';
import { UNCHECKED_GEOFENCE } from './evaluateGeofence';
import { type ClockSettings, planClockIn } from './planClockIn';
import type { StampedTap } from './stampClockTap';
import type { WorkDay } from './workDay';

/** The stored records that a batch of taps is judged against. */
export interface ClockRecords extends ClockSettings {
  state: ClockState | null;
  workDays: WorkDay[];
  closedMonths: string[];
  /** The results already stored under the taps' ids. */
  storedResults: ClockResult[];
}

interface ClockDecision {
  /** One for each tap, in order. */
  results: ClockResult[];
  /** The rest is what to write. `changedState` is null when the state stays as it is. */
  newResults: ClockResult[];
  changedWorkDays: WorkDay[];
  changedState: ClockState | null;
  /** To be applied to the events that were stored before this call. */
  earlyExpiries: EarlyExpiry[];
}

function findSelectionViolation(records: ClockRecords, tap: StampedTap): Violation | null {
  const isUnknown = (id: string | null, options: { id: string }[]): boolean =>
    id !== null && !options.some((option) => option.id === id);
  const hasUnknownId =
    isUnknown(tap.centerId, records.centers) || isUnknown(tap.activityId, records.activities);
  return tap.type === 'in' && hasUnknownId ? { code: 'clock_unknown_selection', params: {} } : null;
}

function findOrderViolation({ state, workDays }: ClockRecords, at: number): Violation | null {
  const isInsideCorrection = workDays
    .filter((workDay) => workDay.flags.includes('corrected'))
    .some(({ sessions: [session] }) => session && session.start <= at && at < (session.end ?? 0));
  if (isInsideCorrection) return { code: 'clock_inside_correction', params: {} };
  const isOutOfOrder = state !== null && at < state.lastEventAt - MAX_JITTER_MS;
  return isOutOfOrder ? { code: 'clock_event_out_of_order', params: {} } : null;
}

function findMonthViolation({ closedMonths }: ClockRecords, workDate: string): Violation | null {
  const month = getDateMonth(workDate);
  return closedMonths.includes(month) ? { code: 'month_closed', params: { month } } : null;
}

/** `rejectedClockIn` is the batch's rejected clock-in whose session the tap continues, if any. */
function decideClockEvent(
  records: ClockRecords,
  tap: StampedTap,
  rejectedClockIn: RejectedClockEvent | null,
): ClockResult {
  const { state, employee } = records;
  const at = Math.max(tap.at, state?.lastEventAt ?? 0);
  const status = getClockStatus(state, at);
  const clockIn = planClockIn(records, tap);
  const isInOpenSession =
    tap.type !== 'in' && status !== 'off' && at - tap.at <= MAX_JITTER_MS && state?.openSession;
  const session = isInOpenSession || clockIn.session;
  const geofence = tap.type === 'in' ? clockIn.geofence : UNCHECKED_GEOFENCE;

  const violation =
    tap.timingViolation ??
    findSelectionViolation(records, tap) ??
    findOrderViolation(records, tap.at) ??
    findTransitionViolation(status, tap.type) ??
    findMonthViolation(records, session.workDate) ??
    geofence.violation;

  if (!violation) {
    const sequenceNumber = (state?.lastSequenceNumber ?? 0) + 1;
    const source = { employee, tap: { ...tap, at }, sequenceNumber, session, geofence };
    return { status: 'stored', event: buildClockEvent(source) };
  }
  // A session stays on one date when it is rejected, so that one correction covers all of it.
  const { workDate, centerId, activityId } = rejectedClockIn ?? session;
  return {
    status: 'rejected',
    isRetained: tap.offlineQueued,
    event: {
      id: tap.id,
      companyId: employee.companyId,
      employeeId: employee.id,
      type: tap.type,
      at: tap.at,
      receivedAt: tap.receivedAt,
      workDate,
      centerId,
      activityId,
      violation,
      supersededBy: null,
    },
  };
}

function applyResult(records: ClockRecords, result: ClockResult): ClockRecords {
  const { companyId, employeeId, workDate: date } = result.event;
  const otherWorkDays = records.workDays.filter((workDay) => workDay.date !== date);
  const workDay =
    records.workDays.find((candidate) => candidate.date === date) ??
    buildWorkDay({ companyId, employeeId, date });
  const storedResults = [...records.storedResults, result];

  if (result.status === 'rejected') {
    const workDays = [...otherWorkDays, addWorkDayFlags(workDay, ['rejected_events'])];
    return { ...records, storedResults, workDays };
  }
  const workDays = [...otherWorkDays, appendToWorkDay(workDay, result.event)];
  const state = advanceClockState(records.state, result.event);
  return { ...records, storedResults, workDays, state };
}

function applyEarlyExpiry(records: ClockRecords, expiry: EarlyExpiry): ClockRecords {
  return {
    ...records,
    state: records.state && applyExpiryToState(records.state, expiry),
    workDays: records.workDays.map((workDay) =>
      workDay.date === expiry.workDate ? applyExpiryToWorkDay(workDay, expiry) : workDay,
    ),
  };
}

/** Judges each tap at its own time. A tap whose id is stored gets its first result again. */
export function decideClockEvents(initialRecords: ClockRecords, taps: StampedTap[]): ClockDecision {
  let records = initialRecords;
  let rejectedClockIn: RejectedClockEvent | null = null;
  const results: ClockResult[] = [];
  const earlyExpiries: EarlyExpiry[] = [];

  for (const tap of taps) {
    if (tap.type === 'in') rejectedClockIn = null;
    const storedResult = records.storedResults.find(({ event }) => event.id === tap.id);
    const result: ClockResult = storedResult ?? decideClockEvent(records, tap, rejectedClockIn);
    results.push(result);
    if (tap.type === 'in' && result.status === 'rejected') rejectedClockIn = result.event;
    if (storedResult || (result.status === 'rejected' && !result.isRetained)) continue;

    records = applyResult(records, result);
    const expiry = result.status === 'rejected' && findEarlyExpiry(records.state, result.event);
    if (!expiry) continue;
    records = applyEarlyExpiry(records, expiry);
    earlyExpiries.push(expiry);
  }

  const applyExpiries = (result: ClockResult): ClockResult =>
    result.status === 'stored'
      ? { ...result, event: applyExpiriesToEvent(result.event, earlyExpiries) }
      : result;
  return {
    results: results.map(applyExpiries),
    newResults: records.storedResults.slice(initialRecords.storedResults.length).map(applyExpiries),
    changedWorkDays: records.workDays.filter((day) => !initialRecords.workDays.includes(day)),
    changedState: records.state === initialRecords.state ? null : records.state,
    earlyExpiries,
  };
}
