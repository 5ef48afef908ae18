import { estimateLeave } from '../estimateLeave';
import { findLeaveViolation } from '../findLeaveViolation';

function buildLeave(category, startDate, endDate = startDate, halfDay = false) {
  return { category, startDate, endDate, halfDay };
}

function buildRecords({ annualLeaveDays = 22, ...overrides } = {}) {
  return {
    employee: {
      annualLeaveDays,
      pastAllowances: [],
      workWeekdays: [1, 2, 3, 4, 5],
      defaultCenterId: null,
      pastDefaultCenters: [],
    },
    requests: [],
    balances: [],
    holidays: [{ date: '2027-01-06', centerId: null }],
    closedMonths: [],
    ...overrides,
  };
}

function buildStoredLeave(category, status, startDate, endDate) {
  const leave = estimateLeave(buildRecords(), buildLeave(category, startDate, endDate));
  return { ...leave, status, verified: true };
}

test.each([
  ['an end before the start', ['vacation', '2027-02-02', '2027-02-01'], 'leave_end_before_start'],
  [
    'a half day over two dates',
    ['absence', '2027-02-01', '2027-02-02', true],
    'half_day_spans_dates',
  ],
  ['367 days', ['sick', '2027-01-01', '2028-01-02'], 'leave_too_long'],
  ['a vacation on a weekend', ['vacation', '2027-02-06', '2027-02-07'], 'no_working_days'],
  [
    'a half day of vacation on a holiday',
    ['vacation', '2027-01-06', '2027-01-06', true],
    'no_working_days',
  ],
  [
    'a half day of absence on a holiday',
    ['absence', '2027-01-06', '2027-01-06', true],
    'no_working_days',
  ],
])('refuses %s', (_, leave, expectedCode) => {
  expect(findLeaveViolation(buildRecords(), buildLeave(...leave))?.code).toBe(expectedCode);
});

test.each([
  ['366 days of sick leave', ['sick', '2027-01-01', '2028-01-01']],
  ['sick leave on a weekend', ['sick', '2027-02-06', '2027-02-07']],
  ['an absence longer than the balance', ['absence', '2027-02-01', '2027-04-30']],
  ['a vacation of exactly the balance', ['vacation', '2027-02-01', '2027-03-02']],
])('accepts %s', (_, leave) => {
  expect(findLeaveViolation(buildRecords(), buildLeave(...leave))).toBeNull();
});

test.each([
  ['vacation', 'vacation', 'pending', 'leave_overlap'],
  ['vacation', 'absence', 'approved', 'leave_overlap'],
  ['absence', 'vacation', 'approved', 'leave_overlap'],
  ['absence', 'absence', 'pending', 'leave_overlap'],
  ['training', 'vacation', 'pending', 'leave_overlap'],
  ['training', 'absence', 'approved', 'leave_overlap'],
  ['sick', 'vacation', 'approved', undefined],
  ['sick', 'absence', 'pending', undefined],
  ['vacation', 'training', 'approved', undefined],
  ['vacation', 'sick', 'pending', undefined],
])('%s over %s that is %s gives %s', (category, storedCategory, status, expectedCode) => {
  const requests = [buildStoredLeave(storedCategory, status, '2027-02-01', '2027-02-03')];
  const leave = buildLeave(category, '2027-02-03', '2027-02-05');
  expect(findLeaveViolation(buildRecords({ requests }), leave)?.code).toBe(expectedCode);
});

test('accepts a vacation that starts the day after another ends', () => {
  const requests = [buildStoredLeave('vacation', 'approved', '2027-02-01', '2027-02-03')];
  const leave = buildLeave('vacation', '2027-02-04');
  expect(findLeaveViolation(buildRecords({ requests }), leave)).toBeNull();
});

test('counts pending vacation against the balance', () => {
  const requests = [buildStoredLeave('vacation', 'pending', '2027-02-01', '2027-02-02')];
  const leave = buildLeave('vacation', '2027-03-01', '2027-03-02');
  expect(findLeaveViolation(buildRecords({ annualLeaveDays: 3, requests }), leave)).toEqual({
    code: 'insufficient_balance',
    params: { year: 2027, days: 2, availableDays: 1 },
  });
});

test("does not cover one year's shortfall with the next year's balance", () => {
  const balances = [{ year: 2026, adjustments: [{ days: -19 }] }];
  const leave = buildLeave('vacation', '2026-12-28', '2027-01-08');
  expect(findLeaveViolation(buildRecords({ balances }), leave)?.params).toEqual({
    year: 2026,
    days: 4,
    availableDays: 3,
  });
});

test('refuses leave with one date in a closed month', () => {
  const leave = buildLeave('sick', '2027-01-29', '2027-02-02');
  expect(findLeaveViolation(buildRecords({ closedMonths: ['2027-01'] }), leave)).toEqual({
    code: 'month_closed',
    params: { month: '2027-01' },
  });
});

test('does not charge a new vacation for dates of approved sick leave', () => {
  const requests = [buildStoredLeave('sick', 'approved', '2027-02-01', '2027-02-02')];
  const leave = buildLeave('vacation', '2027-02-01', '2027-02-05');
  expect(estimateLeave(buildRecords({ requests }), leave)).toMatchObject({
    days: 3,
    hasSickDates: true,
  });
});
