import { getClockStatus } from '../clockState';
import { decideClockEvents } from '../decideClockEvents';
import {
  buildOfflineTap,
  buildOnlineTap,
  buildRecords,
  decideOnlineTaps,
  listOutcomes,
  parseTime,
} from './clockFixtures';

const TOO_OLD = 'clock_event_too_old';
const NOT_CLOCKED_IN = 'clock_not_clocked_in';

function buildClockedInRecords(time = '2026-11-16 09:00') {
  const { changedState: state, changedWorkDays: workDays } = decideOnlineTaps([['in', time]]);
  return buildRecords({ state, workDays });
}

function buildSplitDayTaps(sentTime) {
  return [
    buildOfflineTap('out', '2026-11-16 13:00', sentTime),
    buildOfflineTap('in', '2026-11-16 16:00', sentTime),
    buildOfflineTap('out', '2026-11-16 20:00', sentTime),
  ];
}

function rejectClockOut() {
  const tap = buildOfflineTap('out', '2026-11-16 10:00', '2026-11-16 23:00');
  return decideClockEvents(buildClockedInRecords(), [tap]);
}

test('a rejected clock-out turns the state to Off', () => {
  expect(getClockStatus(rejectClockOut().changedState, parseTime('2026-11-16 23:00'))).toBe('off');
});

test('a rejected clock-out leaves the day unclosed, with nothing counted', () => {
  const sessions = [{ end: null, expiresAt: parseTime('2026-11-16 10:00') }];
  expect(rejectClockOut().changedWorkDays).toMatchObject([
    { workedMinutes: 0, hasUnclosedSession: true, sessions, flags: ['rejected_events'] },
  ]);
});

test('a clock-out in a later call cannot close the session of a rejected one', () => {
  const { changedState: state, changedWorkDays: workDays } = rejectClockOut();
  const tap = buildOnlineTap('out', '2026-11-16 23:05');
  const decision = decideClockEvents(buildRecords({ state, workDays }), [tap]);
  expect(listOutcomes(decision)).toEqual([NOT_CLOCKED_IN]);
});

test('a split day whose second clock-in is too old retains every tap', () => {
  const taps = buildSplitDayTaps('2026-11-17 07:00');
  const decision = decideClockEvents(buildClockedInRecords(), taps);
  expect(listOutcomes(decision)).toEqual([TOO_OLD, TOO_OLD, NOT_CLOCKED_IN]);
  expect(decision.newResults).toHaveLength(3);
});

test('a split day whose second session is recent enough counts only that session', () => {
  const taps = buildSplitDayTaps('2026-11-17 02:00');
  expect(decideClockEvents(buildClockedInRecords(), taps).changedWorkDays).toMatchObject([
    { workedMinutes: 240, hasUnclosedSession: true },
  ]);
});

test('a clock-in of the same call gets the early expiry', () => {
  const sentTime = '2026-11-16 12:00';
  const { newResults } = decideClockEvents(buildRecords(), [
    buildOfflineTap('in', '2026-11-16 09:00', sentTime),
    buildOfflineTap('out', '2026-11-16 13:00', sentTime),
  ]);
  expect(newResults[0].event.expiresAt).toBe(parseTime(sentTime));
});

test('a session that starts after the unclosed one has expired is accepted', () => {
  const sentTime = '2026-11-17 14:00';
  const decision = decideClockEvents(buildClockedInRecords(), [
    buildOfflineTap('out', '2026-11-16 17:00', sentTime),
    buildOfflineTap('in', '2026-11-17 09:00', sentTime),
    buildOfflineTap('out', '2026-11-17 13:00', sentTime),
  ]);
  expect(listOutcomes(decision)).toEqual([TOO_OLD, 'stored', 'stored']);
});

test("a rejected clock-out from before another phone's clock-in does not block that session", () => {
  const records = buildClockedInRecords('2026-11-16 15:59');
  expect(listOutcomes(decideClockEvents(records, buildSplitDayTaps('2026-11-16 21:00')))).toEqual([
    'clock_event_out_of_order',
    'clock_already_clocked_in',
    'stored',
  ]);
});
