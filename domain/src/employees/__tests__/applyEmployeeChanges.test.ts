import { calculateLeaveBalance } from '../../requests/calculateLeaveBalance';
import { applyEmployeeChanges } from '../applyEmployeeChanges';

const employee = {
  fullName: 'Lucía Moreno',
  employeeNo: 'E-0142',
  annualLeaveDays: 22,
  pastAllowances: [],
};

function listAllowances(editedEmployee, years) {
  return years.map(
    (year) => calculateLeaveBalance({ employee: editedEmployee, balances: [], year }).allowanceDays,
  );
}

test('a new allowance leaves past years unchanged', () => {
  const edited = applyEmployeeChanges(employee, { annualLeaveDays: 25 }, 2027);
  expect(listAllowances(edited, [2025, 2026, 2027, 2028])).toEqual([22, 22, 25, 25]);
});

test('a second allowance in one year does not become the allowance of past years', () => {
  const mistyped = applyEmployeeChanges(employee, { annualLeaveDays: 52 }, 2027);
  const corrected = applyEmployeeChanges(mistyped, { annualLeaveDays: 25 }, 2027);
  expect(listAllowances(corrected, [2026, 2027])).toEqual([22, 25]);
});

test('each year keeps its allowance across changes in different years', () => {
  const first = applyEmployeeChanges(employee, { annualLeaveDays: 25 }, 2027);
  const second = applyEmployeeChanges(first, { annualLeaveDays: 28 }, 2029);
  expect(listAllowances(second, [2026, 2027, 2028, 2029])).toEqual([22, 25, 25, 28]);
});

test('a renamed person is found by the new surname only', () => {
  const { searchPrefixes } = applyEmployeeChanges(employee, { fullName: 'Lucía Ibáñez' }, 2027);
  expect(searchPrefixes).toContain('ibanez');
  expect(searchPrefixes).not.toContain('moreno');
});
