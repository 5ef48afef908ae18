import { findTimeViolation } from '../findTimeViolation';

/** Each interval is a pair of "MM-DDTHH:mm" times in UTC. The work date is 2026-11-02. */
function findViolationCode(span, breaks = [], date = '2026-11-02') {
  const toInterval = (times) => {
    const [start, end] = times.map((time) => Date.parse(`2026-${time}Z`));
    return { start, end };
  };
  const correction = { ...toInterval(span), breaks: breaks.map(toInterval) };
  const sentAt = Date.parse('2026-11-10T12:00Z');
  return findTimeViolation({ date, correction, timezone: 'Europe/Madrid', sentAt })?.code ?? null;
}

test.each([
  ['a span of exactly 16 h', ['11-02T06:00', '11-02T22:00'], null],
  ['a start on the day before', ['11-01T22:30', '11-02T07:00'], null],
  ['a start on the next day', ['11-02T23:30', '11-03T05:00'], null],
  ['a span over 16 h', ['11-02T06:00', '11-02T22:01'], 'correction_too_long'],
  ['an end equal to the start', ['11-02T09:00', '11-02T09:00'], 'correction_end_before_start'],
  ['a start two days early', ['10-31T09:00', '10-31T17:00'], 'correction_wrong_date'],
  ['an end two days late', ['11-03T20:00', '11-04T04:00'], 'correction_wrong_date'],
])('judges %s', (_name, span, expectedCode) => {
  expect(findViolationCode(span)).toBe(expectedCode);
});

test('refuses an end after the time of sending', () => {
  const span = ['11-10T08:00', '11-10T12:01'];
  expect(findViolationCode(span, [], '2026-11-10')).toBe('correction_in_future');
});

test('measures the span in elapsed time across a clock change', () => {
  // 18:00 to 09:30 on the wall clock, which is 16 h 30 m with the repeated hour.
  const span = ['10-24T16:00', '10-25T08:30'];
  expect(findViolationCode(span, [], '2026-10-24')).toBe('correction_too_long');
});

test.each([
  ['before the start', [['11-02T07:30', '11-02T08:30']], 'correction_break_outside'],
  ['past the end', [['11-02T15:30', '11-02T16:30']], 'correction_break_outside'],
  ['that ends before it starts', [['11-02T13:00', '11-02T12:00']], 'correction_break_outside'],
  [
    'that overlaps another',
    [
      ['11-02T12:30', '11-02T13:30'],
      ['11-02T12:00', '11-02T13:00'],
    ],
    'correction_breaks_overlap',
  ],
  ['that lasts until the end', [['11-02T15:30', '11-02T16:00']], null],
])('judges a break %s', (_name, breaks, expectedCode) => {
  expect(findViolationCode(['11-02T08:00', '11-02T16:00'], breaks)).toBe(expectedCode);
});
