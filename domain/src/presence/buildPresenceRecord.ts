import type { ClockState } from '../clock/clockState';
import type { Employee } from '../employees/employee';
import type { EmployeeRequest } from '../requests/employeeRequest';
import type { ShiftSummary } from '../shifts/shift';
import { listDates } from '../time/calendarDates';
import { getLocalDate, toInstant } from '../time/wallClock';
import { getPresence } from './getPresence';
import { isListedPresence, type ListedPresence, listedPresenceSchema } from './presence';
import { PRESENCE_HORIZON_MS, type PresenceRecord } from './presenceRecord';

interface PresenceSource {
  employee: Pick<Employee, 'id' | 'companyId' | 'fullName' | 'active'>;
  clockState: ClockState | null;
  /** The shifts and the approved leave from yesterday to the horizon. */
  shifts: ShiftSummary[];
  requests: EmployeeRequest[];
  timezone: string;
  now: number;
}

/** A presence, and the instant until which it holds if no record changes. */
interface PresencePeriod {
  presence: ListedPresence | null;
  end: number;
}

function getListedPresence(source: PresenceSource, now: number): ListedPresence | null {
  const presence = getPresence({ ...source, now, today: getLocalDate(now, source.timezone) });
  // Parsing drops the fields of the shift or request that a list does not show.
  return isListedPresence(presence) ? listedPresenceSchema.parse(presence) : null;
}

function listMidnights({ now, timezone }: PresenceSource): number[] {
  const startDate = getLocalDate(now, timezone);
  const endDate = getLocalDate(now + PRESENCE_HORIZON_MS, timezone);
  return listDates({ startDate, endDate }).map((date) =>
    toInstant({ date, time: '00:00' }, timezone),
  );
}

/** Every instant at which the passage of time alone can change the presence, in order. */
function listBoundaries(source: PresenceSource): number[] {
  const { clockState, shifts, requests } = source;
  return [
    ...(clockState?.openSession ? [clockState.openSession.expiresAt] : []),
    ...shifts.flatMap(({ start, end }) => [start, end]),
    ...(requests.length > 0 ? listMidnights(source) : []),
  ].sort((first, second) => first - second);
}

function findPeriod(source: PresenceSource, start: number): PresencePeriod {
  const horizon = source.now + PRESENCE_HORIZON_MS;
  const presence = getListedPresence(source, start);
  const changeAt = listBoundaries(source)
    .filter((at) => start < at && at < horizon)
    .find((at) => JSON.stringify(getListedPresence(source, at)) !== JSON.stringify(presence));
  return { presence, end: changeAt ?? horizon };
}

/** Stores the next shift ahead, so that a shift's start makes no record stale. */
function selectStoredPeriod(source: PresenceSource): PresencePeriod {
  const currentPeriod = findPeriod(source, source.now);
  if (currentPeriod.presence) return currentPeriod;
  const nextPeriod = findPeriod(source, currentPeriod.end);
  return nextPeriod.presence?.status === 'not_in' ? nextPeriod : currentPeriod;
}

function getSortInstant(presence: ListedPresence): number {
  if (presence.status === 'not_in') return presence.shift.start;
  return presence.status === 'on_leave' ? Date.parse(presence.leave.endDate) : presence.clockInAt;
}

export function buildPresenceRecord(source: PresenceSource): PresenceRecord {
  const { id, companyId, fullName, active } = source.employee;
  const { presence, end } = active ? selectStoredPeriod(source) : { presence: null, end: null };
  return {
    id,
    companyId,
    employeeId: id,
    employeeName: fullName,
    presence,
    status: presence?.status ?? null,
    sortAt: presence ? getSortInstant(presence) : 0,
    staleAt: end,
    updatedAt: source.now,
  };
}
