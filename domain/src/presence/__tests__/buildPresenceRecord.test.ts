import fc from 'fast-check';

import { addDaysToDate } from '../../time/calendarDates';
import { HOUR_MS } from '../../time/durations';
import { getLocalDate } from '../../time/wallClock';
import { buildPresenceRecord } from '../buildPresenceRecord';
import { getPresence } from '../getPresence';
import { isListedPresence } from '../presence';
import { isShiftUpcoming } from '../presenceRecord';

const TIMEZONE = 'Europe/Madrid';
const EMPLOYEE = { id: 'ana', companyId: 'co', fullName: 'Ana Gil', active: true };

const toInstant = (time, date = '2027-03-25') => Date.parse(`${date}T${time}+01:00`);

function buildShift(start, end) {
  return { id: `shift-${start}`, centerId: 'a', date: getLocalDate(start, TIMEZONE), start, end };
}

function buildLeave(startDate, endDate) {
  const fields = { category: 'vacation', status: 'approved', verified: true, halfDay: false };
  return { ...fields, startDate, endDate, countedDates: [], note: 'Private' };
}

function buildOpenState(start) {
  const openSession = { start, expiresAt: start + 16 * HOUR_MS, centerId: 'a', isOnBreak: false };
  return { lastEventAt: start, openSession };
}

function buildRecord(overrides) {
  const records = { employee: EMPLOYEE, clockState: null, shifts: [], requests: [] };
  return buildPresenceRecord({
    ...records,
    timezone: TIMEZONE,
    now: toInstant('08:00'),
    ...overrides,
  });
}

const DAY_SHIFT = buildShift(toInstant('09:00'), toInstant('17:00'));

test('an open session holds until it expires, and sorts by its clock-in', () => {
  expect(buildRecord({ clockState: buildOpenState(toInstant('07:00')) })).toMatchObject({
    status: 'working',
    sortAt: toInstant('07:00'),
    staleAt: toInstant('23:00'),
  });
});

test('an upcoming shift is stored ahead, and holds until it ends', () => {
  expect(buildRecord({ shifts: [DAY_SHIFT] })).toMatchObject({
    status: 'not_in',
    sortAt: toInstant('09:00'),
    staleAt: toInstant('17:00'),
  });
});

test('leave holds until midnight after its last date, and sorts by that date', () => {
  const requests = [buildLeave('2027-03-22', '2027-03-26')];
  expect(buildRecord({ requests, shifts: [DAY_SHIFT] })).toMatchObject({
    status: 'on_leave',
    sortAt: Date.parse('2027-03-26'),
    staleAt: toInstant('00:00', '2027-03-27'),
  });
});

test("copies no note of a leave's request", () => {
  const { presence } = buildRecord({ requests: [buildLeave('2027-03-25', '2027-03-25')] });
  expect(presence.leave).toEqual({
    category: 'vacation',
    status: 'approved',
    halfDay: false,
    endDate: '2027-03-25',
  });
});

test('an employee with nothing planned is in no list for a week', () => {
  expect(buildRecord({})).toMatchObject({
    status: null,
    staleAt: toInstant('08:00', '2027-04-01'),
  });
});

test('a deactivated employee is in no list, and needs no rebuild', () => {
  const employee = { ...EMPLOYEE, active: false };
  expect(buildRecord({ employee, shifts: [DAY_SHIFT] })).toMatchObject({
    status: null,
    staleAt: null,
  });
});

test('until it is stale, a record gives the status that its sources give', () => {
  // The week includes the clock change of 2027-03-28.
  const now = toInstant('08:00');
  const buildInstants = (min, max) =>
    fc.integer({ min, max }).map((hours) => now + hours * HOUR_MS);
  const shifts = fc
    .tuple(buildInstants(-24, 200), fc.integer({ min: 1, max: 12 }))
    .map(([start, hours]) => buildShift(start, start + hours * HOUR_MS));
  const requests = fc.tuple(fc.nat(10), fc.nat(3)).map(([offset, length]) => {
    const startDate = addDaysToDate('2027-03-22', offset);
    return buildLeave(startDate, addDaysToDate(startDate, length));
  });
  const sources = fc.record({
    clockState: fc.oneof(
      fc.constant(null),
      buildInstants(-30, 0).map(buildOpenState),
      buildInstants(-30, 0).map((lastEventAt) => ({ lastEventAt, openSession: null })),
    ),
    shifts: fc.array(shifts, { maxLength: 8 }),
    requests: fc.array(requests, { maxLength: 2 }),
  });

  const property = fc.property(sources, (source) => {
    const record = buildRecord(source);
    for (let at = now; at < record.staleAt; at += HOUR_MS) {
      const presence = getPresence({ ...source, now: at, today: getLocalDate(at, TIMEZONE) });
      const expectedStatus = isListedPresence(presence) ? presence.status : null;
      expect(isShiftUpcoming(record, at) ? null : record.status).toBe(expectedStatus);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
