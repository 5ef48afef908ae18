import { calculateLeaveBalance } from '../calculateLeaveBalance';

const employee = { annualLeaveDays: 22, pastAllowances: [] };
const balances = [
  { year: 2027, takenDays: 3.5, pendingDays: 2, adjustments: [{ days: 3 }, { days: -0.5 }] },
];

test('subtracts taken and pending days from the allowance and its adjustments', () => {
  expect(calculateLeaveBalance({ employee, balances, year: 2027 })).toMatchObject({
    totalDays: 24.5,
    availableDays: 19,
  });
});

test('gives a year without a stored balance the whole allowance', () => {
  expect(calculateLeaveBalance({ employee, balances, year: 2028 }).availableDays).toBe(22);
});

test.each([
  [2023, 20],
  [2024, 20],
  [2025, 21],
  [2026, 21],
  [2027, 25],
])('uses the allowance that applied in %d', (year, expectedDays) => {
  const pastAllowances = [
    { lastYear: 2024, days: 20 },
    { lastYear: 2026, days: 21 },
  ];
  const sources = { employee: { annualLeaveDays: 25, pastAllowances }, balances: [], year };
  expect(calculateLeaveBalance(sources).availableDays).toBe(expectedDays);
});
