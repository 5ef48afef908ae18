import { countLeaveDays } from '../countLeaveDays';

const leave = {
  startDate: '2026-11-16',
  endDate: '2026-11-22',
  halfDay: false,
  workWeekdays: [1, 2, 3, 4, 5],
  holidayDates: [],
};

test.each([
  ['Monday to Friday', [1, 2, 3, 4, 5], 5],
  ['Monday to Wednesday', [1, 2, 3], 3],
  ['the weekend', [6, 7], 2],
])('counts the days of a week for someone who works %s', (_, workWeekdays, expectedDays) => {
  expect(countLeaveDays({ ...leave, workWeekdays })).toBe(expectedDays);
});

test('excludes holidays across the turn of the year', () => {
  const dates = { startDate: '2026-12-28', endDate: '2027-01-08' };
  expect(countLeaveDays({ ...leave, ...dates, holidayDates: ['2027-01-01', '2027-01-06'] })).toBe(
    8,
  );
});

test('subtracts nothing for a holiday on a day off, and a repeated holiday once', () => {
  const holidayDates = ['2026-11-21', '2026-11-17', '2026-11-17'];
  expect(countLeaveDays({ ...leave, holidayDates })).toBe(4);
});

test('counts a half day as 0.5', () => {
  expect(countLeaveDays({ ...leave, endDate: '2026-11-16', halfDay: true })).toBe(0.5);
});

test('counts a half day on a holiday as 0', () => {
  const halfDay = { endDate: '2026-11-16', halfDay: true, holidayDates: ['2026-11-16'] };
  expect(countLeaveDays({ ...leave, ...halfDay })).toBe(0);
});

test('counts a reversed range as 0', () => {
  expect(countLeaveDays({ ...leave, endDate: '2026-11-10' })).toBe(0);
});

test('counts each date once across a clock change', () => {
  const dates = { startDate: '2027-03-26', endDate: '2027-03-29' };
  expect(countLeaveDays({ ...leave, ...dates, workWeekdays: [1, 2, 3, 4, 5, 6, 7] })).toBe(4);
});
