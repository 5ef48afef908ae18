import { moveIntervalToTimezone } from '../moveIntervalToTimezone';

function buildInterval(start, end) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

test('keeps the wall-clock times of a night shift', () => {
  const shift = buildInterval('2027-02-01T22:00+01:00', '2027-02-02T06:00+01:00');
  expect(moveIntervalToTimezone(shift, 'Europe/Madrid', 'America/New_York')).toEqual(
    buildInterval('2027-02-01T22:00-05:00', '2027-02-02T06:00-05:00'),
  );
});

test('keeps the duration when a clock change would put the start after the end', () => {
  const shift = buildInterval('2027-03-28T02:30Z', '2027-03-28T03:15Z');
  expect(moveIntervalToTimezone(shift, 'UTC', 'Europe/Madrid')).toEqual(
    buildInterval('2027-03-28T03:30+02:00', '2027-03-28T04:15+02:00'),
  );
});
