import {
  formatDateRange,
  formatDuration,
  formatSignedDuration,
  formatTimeOfDay,
} from '../formatters';

test.each([
  [0, '0\u00a0m'],
  [20, '20\u00a0m'],
  [480, '8\u00a0h'],
  [1895, '31\u00a0h\u00a035\u00a0m'],
])('formats %i minutes as %s, with no-break spaces', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test('formats a deficit with a minus sign', () => {
  expect(formatSignedDuration(-75)).toBe('−1\u00a0h\u00a015\u00a0m');
});

test.each([
  ['00:30', '12:30 AM'],
  ['12:00', '12:00 PM'],
  ['22:04', '10:04 PM'],
])('formats %s as %s on a 12-hour phone', (time, expectedText) => {
  expect(formatTimeOfDay(time, false)).toBe(expectedText);
});

test('names the month once in a range within one month', () => {
  const range = { startDate: '2027-02-18', endDate: '2027-02-19' };
  expect(formatDateRange('es', range, 'long')).toBe('18 – 19 de febrero');
});

test('names both months in a range across months', () => {
  expect(formatDateRange('en', { startDate: '2026-12-28', endDate: '2027-01-08' })).toBe(
    '28 Dec – 8 Jan',
  );
});
