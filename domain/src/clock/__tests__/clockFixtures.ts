import { toInstant } from '../../time/wallClock';
import { decideClockEvents } from '../decideClockEvents';
import { stampClockTap } from '../stampClockTap';

export const TIMEZONE = 'Europe/Madrid';

export const CENTER = {
  id: 'center-a',
  name: 'Harbour Warehouse',
  lat: 40,
  lng: -3,
  radiusM: 200,
  archived: false,
};

/** Parses "YYYY-MM-DD HH:mm" or "YYYY-MM-DD HH:mm:ss" as a time in Madrid. */
export function parseTime(text) {
  const [date, time] = text.split(' ');
  return toInstant({ date, time }, TIMEZONE);
}

export function buildShift(start, end, id = 'shift-1') {
  return { id, centerId: CENTER.id, start: parseTime(start), end: parseTime(end) };
}

export function buildRecords({ company, ...overrides } = {}) {
  return {
    company: { allocateByCenter: false, locationPolicy: 'off', timezone: TIMEZONE, ...company },
    employee: { id: 'lucia', companyId: 'harbour', defaultCenterId: null },
    shifts: [],
    centers: [CENTER],
    activities: [],
    state: null,
    workDays: [],
    closedMonths: [],
    storedResults: [],
    ...overrides,
  };
}

export function buildTap(type, tappedAt, overrides = {}) {
  return {
    id: `${type}-${tappedAt}`,
    type,
    tappedAt,
    wasOffline: false,
    knownOffsetMs: 0,
    centerId: null,
    activityId: null,
    fix: null,
    ...overrides,
  };
}

export function buildOnlineTap(type, time, overrides = {}) {
  const at = typeof time === 'string' ? parseTime(time) : time;
  return stampClockTap(buildTap(type, at, overrides), { sentAt: at, receivedAt: at });
}

export function buildOfflineTap(type, time, sentTime) {
  const sentAt = parseTime(sentTime);
  const tap = buildTap(type, parseTime(time), { wasOffline: true });
  return stampClockTap(tap, { sentAt, receivedAt: sentAt });
}

/** Decides `[type, time]` pairs as online taps. */
export function decideOnlineTaps(entries, recordOverrides = {}) {
  const taps = entries.map(([type, time]) => buildOnlineTap(type, time));
  return decideClockEvents(buildRecords(recordOverrides), taps);
}

/** Returns "stored" or the violation code of each result. */
export function listOutcomes({ results }) {
  return results.map(({ status, event }) => (status === 'stored' ? status : event.violation.code));
}

export function listEvents({ results }) {
  return results.map(({ event }) => event);
}
