import { filterHolidaysByEmployee } from '../../holidays/filterHolidaysByEmployee';
import { calculateLeaveBalance } from '../../requests/calculateLeaveBalance';
import { getWorkCalendar, isWorkingDate } from '../../requests/workCalendar';
import { applyEmployeeChanges } from '../applyEmployeeChanges';

const employee = {
  fullName: 'Lucía Moreno',
  employeeNo: 'E-0142',
  annualLeaveDays: 22,
  pastAllowances: [],
  defaultCenterId: null,
  pastDefaultCenters: [],
  workWeekdays: [1, 2, 3, 4, 5],
  pastWorkWeekdays: [],
};

function listAllowances(editedEmployee, years) {
  return years.map(
    (year) => calculateLeaveBalance({ employee: editedEmployee, balances: [], year }).allowanceDays,
  );
}

test('a new allowance leaves past years unchanged', () => {
  const edited = applyEmployeeChanges(employee, { annualLeaveDays: 25 }, '2027-06-01');
  expect(listAllowances(edited, [2025, 2026, 2027, 2028])).toEqual([22, 22, 25, 25]);
});

test('a second allowance in one year does not become the allowance of past years', () => {
  const mistyped = applyEmployeeChanges(employee, { annualLeaveDays: 52 }, '2027-06-01');
  const corrected = applyEmployeeChanges(mistyped, { annualLeaveDays: 25 }, '2027-06-01');
  expect(listAllowances(corrected, [2026, 2027])).toEqual([22, 25]);
});

test('each year keeps its allowance across changes in different years', () => {
  const first = applyEmployeeChanges(employee, { annualLeaveDays: 25 }, '2027-06-01');
  const second = applyEmployeeChanges(first, { annualLeaveDays: 28 }, '2029-06-01');
  expect(listAllowances(second, [2026, 2027, 2028, 2029])).toEqual([22, 25, 25, 28]);
});

test("each date keeps its default center's holidays across changes of center", () => {
  const first = applyEmployeeChanges(employee, { defaultCenterId: 'a' }, '2026-11-30');
  const second = applyEmployeeChanges(first, { defaultCenterId: 'b' }, '2026-12-01');
  const holidays = ['2026-11-29', '2026-11-30', '2026-12-01'].flatMap((date) =>
    ['a', 'b'].map((centerId) => ({ date, centerId })),
  );
  expect(filterHolidaysByEmployee(holidays, second)).toEqual([
    { date: '2026-11-30', centerId: 'a' },
    { date: '2026-12-01', centerId: 'b' },
  ]);
});

test('a second default center on one date does not become the center of past dates', () => {
  const mistyped = applyEmployeeChanges(employee, { defaultCenterId: 'a' }, '2026-12-01');
  const corrected = applyEmployeeChanges(mistyped, { defaultCenterId: 'b' }, '2026-12-01');
  expect(corrected.pastDefaultCenters).toEqual([{ lastDate: '2026-11-30', centerId: null }]);
});

test('each date keeps its weekdays across changes of weekdays', () => {
  const first = applyEmployeeChanges(employee, { workWeekdays: [1] }, '2026-11-09');
  const second = applyEmployeeChanges(first, { workWeekdays: [2] }, '2026-11-16');
  const calendar = getWorkCalendar({ employee: second, holidays: [] });
  const dates = ['2026-11-06', '2026-11-09', '2026-11-10', '2026-11-16', '2026-11-17'];
  expect(dates.filter((date) => isWorkingDate(date, calendar))).toEqual([
    '2026-11-06',
    '2026-11-09',
    '2026-11-17',
  ]);
});

test('a renamed person is found by the new surname only', () => {
  const { searchPrefixes } = applyEmployeeChanges(
    employee,
    { fullName: 'Lucía Ibáñez' },
    '2027-06-01',
  );
  expect(searchPrefixes).toContain('ibanez');
  expect(searchPrefixes).not.toContain('moreno');
});
