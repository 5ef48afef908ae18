import { calculateWorkedTime } from '../calculateWorkedTime';
import { getClockStatus } from '../clockState';
import { listClockProblems } from '../listClockProblems';
import { resolveDisplayedDate } from '../resolveDisplayedDate';
import { resolveWorkDate } from '../resolveWorkDate';
import { buildShift, decideOnlineTaps, listEvents, parseTime, TIMEZONE } from './clockFixtures';

function getMinutesByDate(entries, shifts = []) {
  const { changedWorkDays } = decideOnlineTaps(entries, { shifts });
  return Object.fromEntries(changedWorkDays.map((day) => [day.date, day.workedMinutes]));
}

describe('a night shift at the end of a month', () => {
  const shifts = [buildShift('2026-11-30 22:00', '2026-12-01 06:00')];

  test('counts whole on its start date', () => {
    const entries = [
      ['in', '2026-11-30 22:00'],
      ['break_start', '2026-12-01 02:00'],
      ['break_end', '2026-12-01 02:30'],
      ['out', '2026-12-01 06:00'],
    ];
    expect(getMinutesByDate(entries, shifts)).toEqual({ '2026-11-30': 450 });
  });

  test('keeps its timer running past midnight', () => {
    const decision = decideOnlineTaps([['in', '2026-11-30 22:00']], { shifts });
    const now = parseTime('2026-12-01 00:30');
    const state = decision.changedState;
    expect(resolveDisplayedDate({ state, shifts, timezone: TIMEZONE, now })).toBe('2026-11-30');
    expect(calculateWorkedTime({ events: listEvents(decision), now }).workedMs).toBe(9_000_000);
  });

  test('owns a clock-in after midnight', () => {
    const entries = [
      ['in', '2027-02-01 00:30'],
      ['out', '2027-02-01 06:00'],
    ];
    const shift = buildShift('2027-01-31 22:00', '2027-02-01 06:00');
    expect(getMinutesByDate(entries, [shift])).toEqual({ '2027-01-31': 330 });
  });
});

test('without a shift, a session counts on the date of its clock-in', () => {
  const entries = [
    ['in', '2026-11-13 10:00'],
    ['out', '2026-11-13 13:00'],
    ['in', '2026-11-13 17:30'],
    ['out', '2026-11-14 01:30'],
  ];
  expect(getMinutesByDate(entries)).toEqual({ '2026-11-13': 660 });
});

test.each([
  ['2026-10-24', '2026-10-25', 540],
  ['2027-03-27', '2027-03-28', 420],
])('22:00 on %s to 06:00 on %s lasts %i minutes', (startDate, endDate, expectedMinutes) => {
  const entries = [
    ['in', `${startDate} 22:00`],
    ['out', `${endDate} 06:00`],
  ];
  expect(getMinutesByDate(entries)).toEqual({ [startDate]: expectedMinutes });
});

describe('a split shift', () => {
  const shifts = [
    buildShift('2026-11-16 09:00', '2026-11-16 13:00', 'morning'),
    buildShift('2026-11-16 16:00', '2026-11-16 20:00', 'evening'),
  ];

  test('sums both sessions', () => {
    const entries = [
      ['in', '2026-11-16 08:58'],
      ['out', '2026-11-16 13:02'],
      ['in', '2026-11-16 15:55'],
      ['out', '2026-11-16 20:05'],
    ];
    expect(getMinutesByDate(entries, shifts)).toEqual({ '2026-11-16': 494 });
  });

  test.each([
    ['06:59', null],
    ['07:00', 'morning'],
    ['13:59', 'morning'],
    ['14:00', 'evening'],
    ['23:59', 'evening'],
  ])('assigns a clock-in at %s to the shift %s', (time, expectedShiftId) => {
    const at = parseTime(`2026-11-16 ${time}`);
    expect(resolveWorkDate({ at, shifts, timezone: TIMEZONE }).shiftId).toBe(expectedShiftId);
  });
});

test('of two shifts that have not ended, the nearer start wins', () => {
  const shifts = [
    buildShift('2026-11-16 16:00', '2026-11-17 00:00', 'late'),
    buildShift('2026-11-17 00:00', '2026-11-17 08:00', 'night'),
  ];
  expect(
    resolveWorkDate({ at: parseTime('2026-11-16 23:50'), shifts, timezone: TIMEZONE }),
  ).toEqual({ date: '2026-11-17', shiftId: 'night' });
});

test('rounds once per day, not per interval', () => {
  const entries = [
    ['in', '2026-11-16 08:00:00'],
    ['out', '2026-11-16 12:00:40'],
    ['in', '2026-11-16 12:30:00'],
    ['out', '2026-11-16 16:29:40'],
  ];
  expect(getMinutesByDate(entries)).toEqual({ '2026-11-16': 480 });
});

test("dates a clock-in by the company's timezone", () => {
  const at = Date.parse('2026-11-30T23:30Z');
  expect(resolveWorkDate({ at, shifts: [], timezone: TIMEZONE }).date).toBe('2026-12-01');
});

test('a clock-out during a break closes the break', () => {
  const { changedWorkDays } = decideOnlineTaps([
    ['in', '2026-11-16 09:00'],
    ['break_start', '2026-11-16 12:00'],
    ['out', '2026-11-16 12:20'],
  ]);
  expect(changedWorkDays).toMatchObject([
    { workedMinutes: 180, breakMinutes: 20, hasUnclosedSession: false },
  ]);
});

describe('a session without a clock-out', () => {
  const decision = decideOnlineTaps([
    ['in', '2026-11-16 09:00'],
    ['break_start', '2026-11-16 13:00'],
    ['break_end', '2026-11-16 14:00'],
  ]);
  const now = parseTime('2026-11-17 09:05');
  const events = listEvents(decision);
  const sources = { workDays: decision.changedWorkDays, rejectedEvents: [], events, now };

  test.each([
    ['2026-11-17 00:59:59', 'working'],
    ['2026-11-17 01:00:00', 'off'],
  ])('at %s has the status %s', (time, expectedStatus) => {
    expect(getClockStatus(decision.changedState, parseTime(time))).toBe(expectedStatus);
  });

  test('counts its completed intervals only, once it has expired', () => {
    expect(calculateWorkedTime({ events, now }).workedMs).toBe(14_400_000);
  });

  test('needs a correction once it has expired', () => {
    expect(listClockProblems(sources)).toMatchObject([
      { date: '2026-11-16', expiredSessionStart: parseTime('2026-11-16 09:00') },
    ]);
  });

  test('needs no correction while its clock-out is queued', () => {
    const clockOut = { type: 'out', at: parseTime('2026-11-16 18:00') };
    expect(listClockProblems({ ...sources, events: [...events, clockOut] })).toEqual([]);
  });

  test('lasts until 4 h after the end of a long shift', () => {
    const shifts = [buildShift('2026-11-16 08:00', '2026-11-16 22:00')];
    const { changedState } = decideOnlineTaps([['in', '2026-11-16 08:00']], { shifts });
    expect(changedState.openSession.expiresAt).toBe(parseTime('2026-11-17 02:00'));
  });
});

test.each([
  ['02:00', '2026-11-13'],
  ['02:30', '2026-11-14'],
])('at %s, after a clock-out at 01:30, displays %s', (time, expectedDate) => {
  const { changedState: state } = decideOnlineTaps([
    ['in', '2026-11-13 17:30'],
    ['out', '2026-11-14 01:30'],
  ]);
  const now = parseTime(`2026-11-14 ${time}`);
  expect(resolveDisplayedDate({ state, shifts: [], timezone: TIMEZONE, now })).toBe(expectedDate);
});
