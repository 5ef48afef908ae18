import Papa from 'papaparse';

import { writePayrollCsv } from '../writePayrollCsv';

function writeAndReadValue(value) {
  const content = writePayrollCsv({ columnKeys: ['name'], rows: [{ name: value }] });
  return Papa.parse(content.toString(), { delimiter: ',' }).data[1][0];
}

test.each([
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['+34 Team', "'+34 Team"],
  ['-Ana', "'-Ana"],
  ['@ana', "'@ana"],
  ['=1+1\nAna', "'=1+1\nAna"],
])('marks %j as text', (value, expectedText) => {
  expect(writeAndReadValue(value)).toBe(expectedText);
});

test('writes a negative number without an apostrophe', () => {
  expect(writeAndReadValue(-25)).toBe('-25');
});
