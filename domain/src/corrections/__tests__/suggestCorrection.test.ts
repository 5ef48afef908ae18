import { toWallClock } from '../../time/wallClock';
import { suggestCorrection } from '../suggestCorrection';

const DATE = '2026-11-02';
const TIMEZONE = 'Europe/Madrid';

function getInstant(time) {
  return Date.parse(`${DATE}T${time}+01:00`);
}

function formatInterval({ start, end }) {
  return [start, end].map((at) => toWallClock(at, TIMEZONE).time).join('-');
}

/** Returns the suggested span, then its breaks. Each event is written "type HH:mm". */
function listSuggestedIntervals(events, shifts = []) {
  const correction = suggestCorrection({
    date: DATE,
    timezone: TIMEZONE,
    events: events
      .map((event) => event.split(' '))
      .map(([type, time]) => ({ type, at: getInstant(time) })),
    shifts: shifts.map(([start, end, theoreticalMinutes]) => ({
      start: getInstant(start),
      end: getInstant(end),
      theoreticalMinutes,
    })),
  });
  return [correction, ...correction.breaks].map(formatInterval);
}

const DAY_SHIFT = ['09:00', '17:30', 480];
const SPLIT_SHIFTS = [
  ['09:00', '13:00', 240],
  ['16:00', '20:00', 240],
];

test('takes the start, the end and the breaks from the recorded day', () => {
  const events = ['in 09:04', 'break_start 13:00', 'break_end 14:00', 'out 18:02'];
  expect(listSuggestedIntervals(events, [DAY_SHIFT])).toEqual(['09:04-18:02', '13:00-14:00']);
});

test('makes a break of the gap in a split day', () => {
  const events = ['in 09:00', 'out 13:00', 'in 16:00', 'out 20:00'];
  expect(listSuggestedIntervals(events)).toEqual(['09:00-20:00', '13:00-16:00']);
});

test("takes a missing clock-out from the shift's end", () => {
  expect(listSuggestedIntervals(['in 09:04'], [DAY_SHIFT])).toEqual(['09:04-17:30']);
});

test("takes a missing clock-in from the shift's start", () => {
  expect(listSuggestedIntervals(['out 17:40'], [DAY_SHIFT])).toEqual(['09:00-17:40']);
});

test('ends a break that was never resumed after 30 minutes', () => {
  const events = ['in 09:00', 'break_start 13:00'];
  expect(listSuggestedIntervals(events, [DAY_SHIFT])).toEqual(['09:00-17:30', '13:00-13:30']);
});

test('ends a break at the clock-out that closed it', () => {
  const events = ['in 09:00', 'break_start 13:00', 'out 15:00'];
  expect(listSuggestedIntervals(events)).toEqual(['09:00-15:00', '13:00-15:00']);
});

test('takes an empty day from the shift, with the break that its theoretical time leaves', () => {
  expect(listSuggestedIntervals([], [DAY_SHIFT])).toEqual(['09:00-17:30', '13:00-13:30']);
});

test('makes a break of the gap between two shifts', () => {
  expect(listSuggestedIntervals([], SPLIT_SHIFTS)).toEqual(['09:00-20:00', '13:00-16:00']);
});

test.each([
  [['in 09:00'], ['09:00-20:00', '13:00-16:00']],
  [
    ['in 09:00', 'out 13:02', 'in 15:55'],
    ['09:00-20:00', '13:02-15:55'],
  ],
  [
    ['in 09:00', 'break_start 12:58'],
    ['09:00-20:00', '12:58-13:28', '13:28-16:00'],
  ],
  [['in 09:00', 'out 12:00'], ['09:00-12:00']],
])('on split shifts, completes %j as %j', (events, expectedIntervals) => {
  expect(listSuggestedIntervals(events, SPLIT_SHIFTS)).toEqual(expectedIntervals);
});

test('suggests office hours for a day with neither entries nor a shift', () => {
  expect(listSuggestedIntervals([])).toEqual(['09:00-17:00']);
});

test('drops the shortest of seven breaks', () => {
  const breakEvents = [10, 11, 12, 13, 14, 15, 16].flatMap((hour) => [
    `break_start ${hour}:00`,
    `break_end ${hour}:${hour === 12 ? '01' : '10'}`,
  ]);
  expect(listSuggestedIntervals(['in 09:00', ...breakEvents, 'out 17:00'])).toEqual([
    '09:00-17:00',
    '10:00-10:10',
    '11:00-11:10',
    '13:00-13:10',
    '14:00-14:10',
    '15:00-15:10',
    '16:00-16:10',
  ]);
});
