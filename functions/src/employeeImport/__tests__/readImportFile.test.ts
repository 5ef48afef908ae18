import { readSheet } from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/universal-single-thread';

import { readImportFile } from '../readImportFile';
import { writeImportTemplate } from '../writeImportTemplate';

const HEADER = ['Name', 'Email', 'Employee ID'];
const PERSON = ['Lucía Moreno', 'lucia@example.com', '0042'];
const CSV = `${HEADER}\n${PERSON}\n`;

async function readPeople(content) {
  const { rows } = await readImportFile(Buffer.from(content));
  return rows.map(({ rowNumber, getText }) => [
    rowNumber,
    getText('firstName'),
    getText('employeeNo'),
  ]);
}

function buildCsv(rowCount) {
  return `${HEADER}\n${`${PERSON}\n`.repeat(rowCount)}`;
}

test.each([
  ['commas', CSV, 2],
  ['semicolons', CSV.replaceAll(',', ';'), 2],
  ['tabs', CSV.replaceAll(',', '\t'), 2],
  ['a byte-order mark', `\ufeff${CSV}`, 2],
  ['mixed line endings', `${HEADER}\r\n${PERSON}\n`, 2],
  ['an uppercase header', `${HEADER.join().toUpperCase()}\n${PERSON}`, 2],
  ['blank rows', `\n${HEADER}\n,,\n\n${PERSON}\n\n`, 5],
  ['a title with commas', `Staff, all sites, 2027\n\n${CSV.replaceAll(',', ';')}`, 4],
  ['a repeated header', `${HEADER}\n${CSV}`, 3],
])('reads a CSV with %s', async (_description, text, expectedRowNumber) => {
  expect(await readPeople(text)).toEqual([[expectedRowNumber, 'Lucía Moreno', '0042']]);
});

test('reads the workbook sheet that lists people, under its title', async () => {
  const content = await writeExcelFile([
    { sheet: 'Notes', data: [['Exported on Monday']] },
    { sheet: 'Staff', data: [['Staff list'], [], HEADER, PERSON, ['Leo', 'leo@example.com', 7]] },
  ]).toArrayBuffer();
  expect(await readPeople(content)).toEqual([
    [4, 'Lucía Moreno', '0042'],
    [5, 'Leo', '7'],
  ]);
});

test('refuses a workbook in which two sheets list people', async () => {
  const sheets = ['Staff', 'Leavers'].map((sheet) => ({ sheet, data: [HEADER, PERSON] }));
  await expect(readPeople(await writeExcelFile(sheets).toArrayBuffer())).rejects.toThrow(
    'import_multiple_sheets {"sheetNames":"Staff, Leavers"}',
  );
});

test.each([
  ['Windows-1252 text', Buffer.from(CSV, 'latin1'), 'import_not_utf8'],
  ['UTF-16 text', Buffer.from(`\ufeff${CSV}`, 'utf16le'), 'import_not_utf8'],
  ['an empty file', '', 'import_header_missing'],
  ['rows without a header', `${PERSON}`, 'import_header_missing'],
  ['a header without rows', `${HEADER}`, 'import_no_rows'],
  ['an unclosed quote', `${CSV}"Leo,leo@example.com,7`, 'import_unclosed_quote {"rowNumber":3}'],
  ['a damaged workbook', 'PK\x03\x04damaged', 'import_unreadable_workbook'],
  ['5,001 rows', buildCsv(5001), 'import_too_many_rows'],
])('refuses %s', async (_description, content, expectedError) => {
  await expect(readPeople(content)).rejects.toThrow(expectedError);
});

test('accepts 5,000 rows', async () => {
  expect(await readPeople(buildCsv(5000))).toHaveLength(5000);
});

describe.each(['en', 'es'] as const)('the %s template', (language) => {
  const getContent = async () =>
    Buffer.from((await writeImportTemplate(language)).base64, 'base64');

  test('holds nobody to import', async () => {
    await expect(readImportFile(await getContent())).rejects.toThrow('import_no_rows');
  });

  test('has ten columns that the import recognizes', async () => {
    const [columnNames] = await readSheet(await getContent());
    const { header } = await readImportFile(Buffer.from(`${columnNames}\n${PERSON}`));
    expect(header.columnIndexes.size).toBe(10);
  });
});
