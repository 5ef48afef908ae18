import { addDaysToDate } from '../../time/calendarDates';
import { planReminders } from '../planReminders';

function parseInstant(text) {
  return Date.parse(`${text}Z`);
}

function buildShift(start, end) {
  return {
    id: start,
    date: start.slice(0, 10),
    start: parseInstant(start),
    end: parseInstant(end),
  };
}

function buildSession(start, expiresAt) {
  return { start: parseInstant(start), expiresAt: parseInstant(expiresAt) };
}

const MONDAY_SHIFT = buildShift('2027-01-11T09:00', '2027-01-11T17:00');
const TUESDAY_SHIFT = buildShift('2027-01-12T09:00', '2027-01-12T17:00');
const MONDAY_SESSION = buildSession('2027-01-11T08:30', '2027-01-12T00:30');
const MONDAY_LEAVE = { status: 'approved', halfDay: false, countedDates: ['2027-01-11'] };

function listReminders({ now = '2027-01-11T08:31', ...overrides } = {}) {
  return planReminders({
    shifts: [MONDAY_SHIFT],
    leave: [],
    openSession: null,
    settings: { shift_start: true, shift_end: true },
    serverOffsetMs: 0,
    now: parseInstant(now),
    ...overrides,
  }).map(({ type, at }) => `${type} ${new Date(at).toISOString().slice(0, 16)}`);
}

test('reminds 15 minutes before a shift, and not after it, while clocked out', () => {
  expect(listReminders()).toEqual(['shift_start 2027-01-11T08:45']);
});

test('omits a reminder whose time has passed', () => {
  expect(listReminders({ now: '2027-01-11T08:45' })).toEqual([]);
});

test("replaces today's start reminder with an end reminder after an early clock-in", () => {
  const shifts = [MONDAY_SHIFT, TUESDAY_SHIFT];
  expect(listReminders({ shifts, openSession: MONDAY_SESSION })).toEqual([
    'shift_end 2027-01-11T17:10',
    'shift_start 2027-01-12T08:45',
  ]);
});

test('reminds on the next day after a night shift', () => {
  expect(
    listReminders({
      shifts: [buildShift('2027-01-11T22:00', '2027-01-12T06:00')],
      openSession: buildSession('2027-01-11T21:58', '2027-01-12T13:58'),
      now: '2027-01-11T22:00',
    }),
  ).toEqual(['shift_end 2027-01-12T06:10']);
});

test('sends no end reminder between consecutive shifts', () => {
  const shifts = [MONDAY_SHIFT, buildShift('2027-01-11T17:00', '2027-01-11T20:00')];
  expect(listReminders({ shifts, openSession: MONDAY_SESSION })).toEqual([
    'shift_end 2027-01-11T20:10',
  ]);
});

test('sends no end reminder for a shift that ended before the clock-in', () => {
  const openSession = buildSession('2027-01-11T17:05', '2027-01-12T09:05');
  expect(listReminders({ openSession, now: '2027-01-11T17:06' })).toEqual([]);
});

test('treats an expired session as clocked out', () => {
  const openSession = buildSession('2027-01-10T09:00', '2027-01-11T01:00');
  expect(listReminders({ openSession })).toEqual(['shift_start 2027-01-11T08:45']);
});

test('skips a day of approved leave', () => {
  expect(listReminders({ shifts: [MONDAY_SHIFT, TUESDAY_SHIFT], leave: [MONDAY_LEAVE] })).toEqual([
    'shift_start 2027-01-12T08:45',
  ]);
});

test.each([
  ['pending leave', { status: 'pending' }],
  ['a half day', { halfDay: true }],
])('keeps the reminder on %s', (_description, overrides) => {
  expect(listReminders({ leave: [{ ...MONDAY_LEAVE, ...overrides }] })).toEqual([
    'shift_start 2027-01-11T08:45',
  ]);
});

test.each([
  [{ shift_start: false, shift_end: true }, 'shift_end 2027-01-11T17:10'],
  [{ shift_start: true, shift_end: false }, 'shift_start 2027-01-12T08:45'],
])('follows the settings %j', (settings, expected) => {
  const shifts = [MONDAY_SHIFT, TUESDAY_SHIFT];
  expect(listReminders({ shifts, openSession: MONDAY_SESSION, settings })).toEqual([expected]);
});

test('schedules 20 minutes earlier on a phone whose clock is 20 minutes slow', () => {
  expect(listReminders({ serverOffsetMs: 1_200_000 })).toEqual(['shift_start 2027-01-11T08:25']);
});

test('keeps the 64 earliest reminders', () => {
  const shifts = Array.from({ length: 90 }, (_, index) => {
    const date = addDaysToDate('2027-01-11', 89 - index);
    return buildShift(`${date}T09:00`, `${date}T17:00`);
  });
  const reminders = listReminders({ shifts });
  expect([reminders.length, reminders.at(-1)]).toEqual([64, 'shift_start 2027-03-15T08:45']);
});
