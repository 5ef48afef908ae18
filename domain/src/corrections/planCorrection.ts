import { applyCorrectionToState } from '../clock/applyCorrectionToState';
import { buildWorkDay } from '../clock/buildWorkDay';
import type { ClockEvent, RejectedClockEvent } from '../clock/clockEvent';
import type { ClockState } from '../clock/clockState';
import { calculateSessionExpiry, findShiftAt } from '../clock/resolveWorkDate';
import type { WorkDay } from '../clock/workDay';
import { sortClockEvents } from '../clock/workSessions';
import type { EmployeeRequest } from '../requests/employeeRequest';
import type { Shift } from '../shifts/shift';
import { listCorrectionEvents } from './listCorrectionEvents';

/** The records of the request's employee and work date. */
interface CorrectedRecords {
  request: EmployeeRequest;
  events: ClockEvent[];
  rejectedEvents: RejectedClockEvent[];
  shifts: Shift[];
  state: ClockState | null;
  now: number;
  createId: () => string;
}

interface CorrectionPlan {
  /** The superseded events and the new ones. */
  changedEvents: ClockEvent[];
  settledRejectedEvents: RejectedClockEvent[];
  workDay: WorkDay;
  state: ClockState | null;
}

const NO_LOCATION = {
  lat: null,
  lng: null,
  accuracyM: null,
  distanceM: null,
  locationStatus: 'none',
} as const;

/** Returns the counted events in order, without the sessions that began after `sentAt`. */
export function listReplacedEvents(events: ClockEvent[], sentAt: number): ClockEvent[] {
  const countedEvents = sortClockEvents(events.filter((event) => event.supersededBy === null));
  const laterIndex = countedEvents.findIndex(({ type, at }) => type === 'in' && at > sentAt);
  return laterIndex === -1 ? countedEvents : countedEvents.slice(0, laterIndex);
}

/** The center or activity of an event rejected as unknown may belong to no record. */
function findOriginalClockIn({
  events,
  rejectedEvents,
  request,
}: CorrectedRecords): ClockEvent | RejectedClockEvent | undefined {
  const usableRejectedEvents = rejectedEvents.filter(
    ({ violation }) => violation.code !== 'clock_unknown_selection',
  );
  return [...listReplacedEvents(events, request.createdAt), ...usableRejectedEvents].find(
    (event) => event.type === 'in',
  );
}

function buildCorrectionEvents(records: CorrectedRecords): ClockEvent[] {
  const { request, shifts, state } = records;
  const { correction } = request;
  if (!correction) return [];
  const clockIn = findOriginalClockIn(records);
  const shift = findShiftAt(correction.start, shifts) ?? shifts[0] ?? null;

  return listCorrectionEvents(correction).map(({ type, at }, index) => ({
    id: records.createId(),
    companyId: request.companyId,
    employeeId: request.employeeId,
    type,
    at,
    sequenceNumber: (state?.lastSequenceNumber ?? 0) + index + 1,
    receivedAt: records.now,
    workDate: request.startDate,
    shiftId: shift?.id ?? null,
    centerId: clockIn?.centerId ?? shift?.centerId ?? null,
    activityId: clockIn?.activityId ?? null,
    expiresAt: calculateSessionExpiry(correction.start, shift),
    ...NO_LOCATION,
    source: 'correction',
    offlineQueued: false,
    flags: [],
    requestId: request.id,
    supersededBy: null,
  }));
}

function replaceById<Item extends { id: string }>(items: Item[], changedItems: Item[]): Item[] {
  const isUnchanged = (item: Item): boolean => changedItems.every(({ id }) => id !== item.id);
  return [...items.filter(isUnchanged), ...changedItems];
}

/** Returns what the approval of a correction writes. No event is ever deleted. */
export function planCorrection(records: CorrectedRecords): CorrectionPlan {
  const { request, events, rejectedEvents } = records;
  const { id: supersededBy, companyId, employeeId, startDate: date, createdAt } = request;

  const supersededEvents = listReplacedEvents(events, createdAt).map((event) => ({
    ...event,
    supersededBy,
  }));
  // An event rejected for lying in the future has an `at` after its receivedAt.
  const settledRejectedEvents = rejectedEvents
    .filter((event) => event.supersededBy === null)
    .filter(({ at, receivedAt }) => Math.min(at, receivedAt) <= createdAt)
    .map((event) => ({ ...event, supersededBy }));
  const correctionEvents = buildCorrectionEvents(records);
  const changedEvents = [...supersededEvents, ...correctionEvents];

  return {
    changedEvents,
    settledRejectedEvents,
    workDay: buildWorkDay({
      companyId,
      employeeId,
      date,
      events: replaceById(events, changedEvents),
      rejectedEvents: replaceById(rejectedEvents, settledRejectedEvents),
    }),
    state: applyCorrectionToState(records.state, { correctionEvents, supersededEvents }),
  };
}
