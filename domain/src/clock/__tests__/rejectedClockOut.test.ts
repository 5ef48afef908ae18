import { decideClockEvents } from '../decideClockEvents';
import {
  buildOfflineTap,
  buildOnlineTap,
  buildRecords,
  decideOnlineTaps,
  listOutcomes,
} from './clockFixtures';

const TOO_OLD = 'clock_event_too_old';
const AFTER_REJECTION = 'clock_after_rejected_clock_out';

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

test.each([
  ['2026-11-17 07:00', [TOO_OLD, TOO_OLD, AFTER_REJECTION]],
  ['2026-11-17 02:00', [TOO_OLD, AFTER_REJECTION, AFTER_REJECTION]],
])('a split day sent at %s stays unclosed and retains every tap', (sentTime, expectedOutcomes) => {
  const decision = decideClockEvents(buildClockedInRecords(), buildSplitDayTaps(sentTime));
  expect(listOutcomes(decision)).toEqual(expectedOutcomes);
  expect(decision.newResults).toHaveLength(3);
  expect(decision.changedWorkDays).toMatchObject([
    { date: '2026-11-16', workedMinutes: 0, sessions: [{ end: null }], flags: ['rejected_events'] },
  ]);
});

test('a stored rejection of the clock-out applies to the new taps of a resent batch', () => {
  const records = buildClockedInRecords();
  const taps = buildSplitDayTaps('2026-11-17 02:00');
  const { newResults: storedResults } = decideClockEvents(records, taps.slice(0, 2));
  const decision = decideClockEvents({ ...records, storedResults }, taps);
  expect(listOutcomes(decision)).toEqual([TOO_OLD, AFTER_REJECTION, AFTER_REJECTION]);
});

test('an online tap that follows the rejected clock-out is retained', () => {
  const { results } = decideClockEvents(buildClockedInRecords(), [
    buildOfflineTap('out', '2026-11-16 10:00', '2026-11-16 23:00'),
    buildOnlineTap('out', '2026-11-16 23:00'),
  ]);
  expect(results[1]).toMatchObject({ status: 'rejected', isRetained: true });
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
