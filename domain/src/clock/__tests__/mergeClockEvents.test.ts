import { buildQueuedTap } from '../buildQueuedTap';
import { calculateWorkedTime } from '../calculateWorkedTime';
import { getClockStatus } from '../clockState';
import { mergeClockEvents } from '../mergeClockEvents';
import { buildRecords, buildTap, decideOnlineTaps, listEvents, parseTime } from './clockFixtures';

const START = parseTime('2026-11-16 09:00');
const NOON = parseTime('2026-11-16 12:00');
const settings = buildRecords();

function mergeEvents({ confirmedEntries = [], taps = [], serverOffsetMs = 0 }) {
  return mergeClockEvents({
    employee: settings.employee,
    confirmedEvents: listEvents(decideOnlineTaps(confirmedEntries)),
    queuedTaps: taps.map((tap) => buildQueuedTap(settings, null, tap).queuedTap),
    serverOffsetMs,
  });
}

test('a queued tap continues the confirmed session', () => {
  const taps = [buildTap('break_start', NOON)];
  const { state } = mergeEvents({ confirmedEntries: [['in', START]], taps });
  expect(getClockStatus(state, NOON)).toBe('on_break');
});

test('a tap that is both confirmed and still queued counts once', () => {
  const merged = mergeEvents({ confirmedEntries: [['in', START]], taps: [buildTap('in', START)] });
  expect(merged).toMatchObject({ events: [{ type: 'in' }], unsentEvents: [] });
});

test('a queued break does not reopen a session that another phone ended', () => {
  const confirmedEntries = [
    ['in', START],
    ['out', NOON],
  ];
  const { state } = mergeEvents({ confirmedEntries, taps: [buildTap('break_start', NOON + 1000)] });
  expect(getClockStatus(state, NOON + 1000)).toBe('off');
});

test('the timer of a queued clock-in does not jump when the server offset is measured', () => {
  const { events } = mergeEvents({ taps: [buildTap('in', START)], serverOffsetMs: 1_200_000 });
  expect(calculateWorkedTime({ events, now: START + 1_200_000 }).workedMs).toBe(0);
});

test('a superseded clock-in leaves the status off', () => {
  const [clockIn] = listEvents(decideOnlineTaps([['in', START]]));
  const { state } = mergeClockEvents({
    employee: settings.employee,
    confirmedEvents: [clockIn, { ...clockIn, supersededBy: 'request' }],
    queuedTaps: [],
    serverOffsetMs: 0,
  });
  expect(getClockStatus(state, NOON)).toBe('off');
});
