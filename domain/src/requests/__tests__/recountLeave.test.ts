import { recountLeave } from '../recountLeave';

const DATE = '2027-07-08';
const RANGE = { startDate: DATE, endDate: DATE };

test.each([
  [1, 0.5],
  [2, 0],
  [3, 0],
])('%i approved half days of sick leave reduce a vacation day to %d', (count, expectedDays) => {
  const sickLeave = { ...RANGE, category: 'sick', status: 'approved', halfDay: true };
  const recount = {
    dates: [DATE],
    calendar: { workWeekdays: [1, 2, 3, 4, 5], holidayDates: [] },
    requests: Array.from({ length: count }, () => sickLeave),
  };
  const vacation = { ...RANGE, category: 'vacation', countedDates: [DATE], halfCountedDates: [] };
  expect(recountLeave(vacation, recount).days).toBe(expectedDays);
});
