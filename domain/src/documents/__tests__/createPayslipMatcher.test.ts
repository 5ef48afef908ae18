import fc from 'fast-check';

import { createPayslipMatcher } from '../createPayslipMatcher';

const EMPLOYEE_NUMBERS = ['1', '05', '11', '12', '14', '31', '141', '0042', '2026', 'E-0087', 'Ñ7'];

function matchFileName(fileName, { period = '2026-12', employeeNumbers = EMPLOYEE_NUMBERS } = {}) {
  const employees = employeeNumbers.map((employeeNo) => ({ employeeNo }));
  const match = createPayslipMatcher(employees, period)(fileName);
  return match.status === 'matched' ? match.employee.employeeNo : match.status;
}

test.each([
  ['14.pdf', '14'],
  ['141.pdf', '141'],
  ['payslip 0042.PDF', '0042'],
  ['e_0087 Diallo.pdf', 'E-0087'],
  ['nómina ñ7.pdf', 'Ñ7'],
  ['14_14.pdf', '14'],
  ['14 (1).pdf', '14'],
])('finds the whole employee number in %s', (fileName, expected) => {
  expect(matchFileName(fileName)).toBe(expected);
});

test.each(['1410.pdf', '42.pdf', 'scan14.pdf', '0087.pdf', 'E-00871.pdf', 'scan (1).pdf', '.pdf'])(
  'matches nobody to %s',
  (fileName) => {
    expect(matchFileName(fileName)).toBe('unmatched');
  },
);

test.each([
  ['14_2026-12.pdf', '14'],
  ['2026-12_14.pdf', '14'],
  ['202612 14.pdf', '14'],
  ['14.122026.pdf', '14'],
  ['14 December 2026.pdf', '14'],
  ['14 nómina diciembre de 2026.pdf', '14'],
  ['12-2026_05.pdf', '05'],
  ['05_2026-12.pdf', '05'],
  ['12_2026-12.pdf', '12'],
  ['2026_2026-12.pdf', '2026'],
  ['141_2026-12-31.pdf', '141'],
  ['31.12.2026 141.pdf', '141'],
  ['payslip_2026-12.pdf', 'unmatched'],
  ['payslip_2026-12-31.pdf', 'unmatched'],
  ['payslip_12.pdf', 'unmatched'],
  ['payslip_2026_9999.pdf', 'unmatched'],
])('does not take the period of %s for an employee number', (fileName, expected) => {
  expect(matchFileName(fileName)).toBe(expected);
});

test('reads a month without its leading zero as the period', () => {
  expect(matchFileName('14_2027-1.pdf', { period: '2027-01' })).toBe('14');
});

test('does not read a five-digit employee number as a period', () => {
  expect(matchFileName('20145.pdf', { employeeNumbers: ['20145'] })).toBe('20145');
});

test('matches an employee number that resembles a period when the chosen period is present', () => {
  expect(matchFileName('201907_2026-12.pdf', { employeeNumbers: ['201907'] })).toBe('201907');
});

test.each(['14_2026-11.pdf', '9999_2026-11.pdf', '14 noviembre 2026.pdf'])(
  'holds back %s, which names another month',
  (fileName) => {
    expect(matchFileName(fileName)).toBe('other_period');
  },
);

test('reports a name with two employee numbers as ambiguous', () => {
  expect(matchFileName('14_141.pdf')).toBe('ambiguous');
});

test('reports employee numbers that differ only in punctuation as ambiguous', () => {
  expect(matchFileName('A-7.pdf', { employeeNumbers: ['A-7', 'A.7'] })).toBe('ambiguous');
});

test('never matches a file to anyone but the employee it names', () => {
  const employees = Array.from({ length: 2100 }, (_, index) => ({ employeeNo: String(index + 1) }));
  const matchName = createPayslipMatcher(employees, '2026-12');
  const periods = fc.constantFrom('2026-12', '12-2026', '2026_12', '202612', 'dec 2026');
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 1, max: 2100 })).map(String),
      periods,
      fc.constantFrom('_', '-', ' ', '.'),
      fc.boolean(),
      (employeeNo, period, separator, isPeriodFirst) => {
        const parts = isPeriodFirst ? [period, employeeNo] : [employeeNo, period];
        const match = matchName(`${parts.join(separator)}.pdf`);
        return match.status !== 'matched' || match.employee.employeeNo === employeeNo;
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
