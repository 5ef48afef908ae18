import { addMonthsToMonth, getMonthRange, getWeekRange, listDates } from '../calendarDates';

test('lists each date once across a clock change', () => {
  expect(listDates({ startDate: '2027-03-27', endDate: '2027-03-29' })).toEqual([
    '2027-03-27',
    '2027-03-28',
    '2027-03-29',
  ]);
});

test('lists no dates for a reversed range', () => {
  expect(listDates({ startDate: '2027-01-05', endDate: '2027-01-04' })).toEqual([]);
});

test('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});

test('steps from January to December of the previous year', () => {
  expect(addMonthsToMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  [1, '2027-01-04'],
  [7, '2027-01-10'],
])(
  'with first weekday %i, the week of Sunday 2027-01-10 starts on %s',
  (firstWeekday, expected) => {
    expect(getWeekRange('2027-01-10', firstWeekday).startDate).toBe(expected);
  },
);
