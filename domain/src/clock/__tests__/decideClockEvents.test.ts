import { decideClockEvents } from '../decideClockEvents';
import { stampClockTap } from '../stampClockTap';
import {
  buildOfflineTap,
  buildOnlineTap,
  buildRecords,
  buildTap,
  decideOnlineTaps,
  listEvents,
  listOutcomes,
  parseTime,
} from './clockFixtures';

const NOW = parseTime('2026-11-16 09:20');

function stampDelayedTap(delayMs, { clockErrorMs = 0, ...tapOverrides } = {}) {
  const sentAt = NOW + clockErrorMs;
  return stampClockTap(buildTap('in', sentAt - delayMs, tapOverrides), { sentAt, receivedAt: NOW });
}

describe('stampClockTap', () => {
  test.each([
    [30_000, false],
    [30_001, true],
  ])('after a delay of %i ms, offlineQueued is %s', (delayMs, expectedValue) => {
    expect(stampDelayedTap(delayMs).offlineQueued).toBe(expectedValue);
  });

  test.each([
    [120_000, []],
    [120_001, ['device_clock_skew']],
    [-120_001, ['device_clock_skew']],
  ])('a clock error of %i ms gives the flags %j', (clockErrorMs, expectedFlags) => {
    expect(stampDelayedTap(0, { clockErrorMs }).flags).toEqual(expectedFlags);
  });

  test('flags a queued tap whose wrong clock was set right before it was sent', () => {
    const { flags } = stampDelayedTap(3_600_000, { knownOffsetMs: 1_200_000 });
    expect(flags).toEqual(['offline', 'device_clock_skew']);
  });

  test.each([
    [43_200_000, undefined],
    [43_200_001, 'clock_event_too_old'],
    [-2000, undefined],
    [-60_000, 'clock_event_in_future'],
  ])('a delay of %i ms gives the violation %s', (delayMs, expectedCode) => {
    expect(stampDelayedTap(delayMs).timingViolation?.code).toBe(expectedCode);
  });

  test('never stamps a time after the arrival', () => {
    expect(stampDelayedTap(-2000).at).toBe(NOW);
  });

  test('gives a tap from a clock that was reset to 1970 a recent date', () => {
    expect(stampDelayedTap(NOW).at).toBe(parseTime('2025-11-15 09:20'));
  });
});

test.each([
  [[], 'break_start', 'clock_not_clocked_in'],
  [[], 'break_end', 'clock_not_clocked_in'],
  [[], 'out', 'clock_not_clocked_in'],
  [['in'], 'in', 'clock_already_clocked_in'],
  [['in'], 'break_end', 'clock_not_on_break'],
  [['in', 'break_start'], 'in', 'clock_already_clocked_in'],
  [['in', 'break_start'], 'break_start', 'clock_already_on_break'],
])('after %j, %s is rejected as %s', (previousTypes, type, expectedCode) => {
  const entries = [...previousTypes, type].map((entry, index) => [entry, NOW + index * 60_000]);
  expect(listOutcomes(decideOnlineTaps(entries)).at(-1)).toBe(expectedCode);
});

test('clamps an event that is 2 minutes before the previous one', () => {
  const decision = decideOnlineTaps([
    ['in', '2026-11-16 09:00'],
    ['break_start', '2026-11-16 08:58'],
  ]);
  expect(listEvents(decision)[1]).toMatchObject({
    at: parseTime('2026-11-16 09:00'),
    sequenceNumber: 2,
  });
});

test('rejects an event that is over 2 minutes before the previous one', () => {
  const decision = decideOnlineTaps([
    ['in', '2026-11-16 09:00:00'],
    ['out', '2026-11-16 08:57:59'],
  ]);
  expect(listOutcomes(decision)).toEqual(['stored', 'clock_event_out_of_order']);
});

test('accepts a clock-in after the previous session has expired, and invents no clock-out', () => {
  const { changedWorkDays } = decideOnlineTaps([
    ['in', '2026-11-16 09:00'],
    ['in', '2026-11-17 09:05'],
  ]);
  expect(changedWorkDays).toMatchObject([
    { date: '2026-11-16', workedMinutes: 0, sessions: [{ end: null }] },
    { date: '2026-11-17', sessions: [{ start: parseTime('2026-11-17 09:05') }] },
  ]);
});

test('rejects an event inside an approved correction', () => {
  const { changedState: state, changedWorkDays } = decideOnlineTaps([
    ['in', '2026-11-16 09:00'],
    ['out', '2026-11-16 17:00'],
  ]);
  const workDays = [{ ...changedWorkDays[0], flags: ['corrected'] }];
  const tap = buildOfflineTap('out', '2026-11-16 16:59', '2026-11-16 20:00');
  const decision = decideClockEvents(buildRecords({ state, workDays }), [tap]);
  expect(listOutcomes(decision)).toEqual(['clock_inside_correction']);
});

test('keeps a rejected session that crosses midnight on one date', () => {
  const decision = decideClockEvents(buildRecords(), [
    buildOfflineTap('in', '2026-11-16 22:00', '2026-11-17 11:00'),
    buildOfflineTap('out', '2026-11-17 06:00', '2026-11-17 11:00'),
  ]);
  expect(listEvents(decision).map((event) => event.workDate)).toEqual(['2026-11-16', '2026-11-16']);
});

test('stores a tap once when its id repeats in a batch', () => {
  const tap = buildOnlineTap('in', NOW);
  const decision = decideClockEvents(buildRecords(), [tap, tap]);
  expect(listOutcomes(decision)).toEqual(['stored', 'stored']);
  expect(decision.newResults).toHaveLength(1);
});
