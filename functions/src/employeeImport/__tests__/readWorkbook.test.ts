import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal-single-thread';

import { readImportFile } from '../readImportFile';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = ['Name', 'Email', 'Employee ID', 'Vacation days'];
const MEGABYTE = 1024 * 1024;

async function buildWorkbook(employeeNo = '7', allowance = null) {
  const data = [HEADER, ['Ana Gil', 'ana@example.com', employeeNo, allowance]];
  return Buffer.from(await writeExcelFile([{ sheet: 'Staff', data }]).toArrayBuffer());
}

/** For content that write-excel-file cannot write. */
async function buildEditedWorkbook(editSheetXml, otherParts = {}) {
  const parts = unzipSync(await buildWorkbook());
  const sheet = strToU8(editSheetXml(strFromU8(parts[SHEET_PATH])));
  return Buffer.from(zipSync({ ...parts, [SHEET_PATH]: sheet, ...otherParts }));
}

function buildWorkbookWithCell(cellXml) {
  return buildEditedWorkbook((xml) => xml.replace(/<\/row><\/sheetData>/, `${cellXml}$&`));
}

function buildWorkbookWithRow(rowXml) {
  return buildEditedWorkbook((xml) => xml.replace('</sheetData>', `${rowXml}$&`));
}

async function readLastRow(content) {
  return (await readImportFile(content)).rows.at(-1);
}

describe('an employee number that is stored as a number', () => {
  test.each([
    [42, '0000', '0042'],
    [42, '"N-"0000', 'N-0042'],
    [1042, '00\\-000', '01-042'],
    [42, '0_ ', '42'],
    [42, undefined, '42'],
    [123456789012, undefined, '123456789012'],
    [123456789012, 'General', '123456789012'],
  ])('%d with the format %s reads as %s', async (value, format, expectedText) => {
    const row = await readLastRow(await buildWorkbook({ value, format }));
    expect([row.getText('employeeNo'), row.problems]).toEqual([expectedText, []]);
  });

  test.each([
    ['a separator that depends on the language', 1042, '#,##0_ '],
    ['decimals', 1.1, undefined],
    ['decimals that its format hides', 42.5, '0000'],
    ['more digits than a spreadsheet keeps', 1234567890123450, undefined],
    ['a date format', 42, 'dd/mm/yyyy'],
  ])('is reported when it has %s', async (_description, value, format) => {
    const { problems } = await readLastRow(await buildWorkbook({ value, format }));
    expect(problems).toMatchObject([{ code: 'converted_value', columnName: 'Employee ID' }]);
  });

  test('takes its format from its own sheet', async () => {
    const person = ['Ana Gil', 'ana@example.com', { value: 42, format: '0000' }];
    const content = await writeExcelFile([
      { sheet: 'Notes', data: [['Totals'], [null, null, { value: 1, format: '000000' }]] },
      { sheet: 'R&D', data: [HEADER, person] },
    ]).toArrayBuffer();
    expect((await readLastRow(Buffer.from(content))).getText('employeeNo')).toBe('0042');
  });
});

test('an allowance is its stored value, whatever its format displays', async () => {
  const row = await readLastRow(await buildWorkbook('7', { value: 22.5, format: '0" pts"' }));
  expect([row.getText('annualLeaveDays'), row.problems]).toEqual(['22.5', []]);
});

test.each([
  ['#N/A', '<c r="D2" t="e"><f>VLOOKUP(A2,F:G,2,0)</f><v>#N/A</v></c>'],
  ['#REF!', '<c r="D2" t="e"><v>#REF!</v></c>'],
  ['=11*2', '<c r="D2"><f>11*2</f><v/></c>'],
])('reports a cell that holds %s and no value', async (value, cellXml) => {
  expect((await readLastRow(await buildWorkbookWithCell(cellXml))).problems).toMatchObject([
    { code: 'error_value', rowNumber: 2, columnName: 'Vacation days', value },
  ]);
});

test.each([
  ['a number', '<c r="D2"><f>11*2</f><v>22</v></c>', '22'],
  ['empty text', '<c r="D2" t="str"><f>""</f><v></v></c>', ''],
])("reads a formula's result of %s", async (_description, cellXml, expectedText) => {
  const row = await readLastRow(await buildWorkbookWithCell(cellXml));
  expect([row.getText('annualLeaveDays'), row.problems]).toEqual([expectedText, []]);
});

test('does not skip a last row that holds only errors', async () => {
  const content = await buildWorkbookWithRow('<row r="3"><c r="A3" t="e"><v>#REF!</v></c></row>');
  expect((await readLastRow(content)).problems).toMatchObject([{ rowNumber: 3, value: '#REF!' }]);
});

test('reads a sheet whose elements have a namespace prefix', async () => {
  const content = await buildEditedWorkbook((xml) =>
    xml
      .replace('</row></sheetData>', '<c r="D2" t="e"><v>#N/A</v></c>$&')
      .replace(/<(\/?)(\w)/g, '<$1x:$2')
      .replace('xmlns=', 'xmlns:x='),
  );
  expect((await readLastRow(content)).problems).toMatchObject([{ code: 'error_value' }]);
});

test('ignores a sheet that holds only a chart', async () => {
  const person = ['Ana Gil', 'ana@example.com', { value: 42, format: '0000' }];
  const workbook = writeExcelFile([
    { sheet: 'Chart', data: [] },
    { sheet: 'Staff', data: [HEADER, person] },
  ]);
  const parts = unzipSync(new Uint8Array(await workbook.toArrayBuffer()));
  const path = 'xl/_rels/workbook.xml.rels';
  parts[path] = strToU8(strFromU8(parts[path]).replace('/worksheet"', '/chartsheet"'));
  expect((await readLastRow(Buffer.from(zipSync(parts)))).getText('employeeNo')).toBe('0042');
});

test('accepts a formatted empty cell in the last row and column', async () => {
  const content = await buildWorkbookWithRow('<row r="1048576"><c r="XFD1048576" s="0"/></row>');
  expect((await readLastRow(content)).rowNumber).toBe(2);
});

describe('the size limit', () => {
  const buildPaddedWorkbook = (sizeBytes) =>
    buildEditedWorkbook((xml) => xml, { 'xl/padding.xml': new Uint8Array(sizeBytes) });

  test('accepts a workbook that unzips to 29 MB', async () => {
    expect((await readLastRow(await buildPaddedWorkbook(29 * MEGABYTE))).rowNumber).toBe(2);
  });

  test('refuses a workbook that unzips to over 30 MB', async () => {
    await expect(readImportFile(await buildPaddedWorkbook(30 * MEGABYTE))).rejects.toThrow(
      'import_workbook_too_large {"maxSizeMb":30}',
    );
  });

  test('refuses a workbook that understates the size of its sheet', async () => {
    const content = await buildEditedWorkbook((xml) =>
      xml.replace('</sheetData>', `${' '.repeat(31 * MEGABYTE)}$&`),
    );
    // In a central directory entry, the unzipped size is 22 bytes before the name.
    content.writeUInt32LE(1000, content.lastIndexOf(SHEET_PATH) - 22);
    await expect(readImportFile(content)).rejects.toThrow('import_unreadable_workbook');
  });

  test('refuses a sheet whose values span over 5 million cells', async () => {
    const content = await buildWorkbookWithRow('<row r="400"><c r="XFD400"><v>1</v></c></row>');
    await expect(readImportFile(content)).rejects.toThrow('import_workbook_too_large');
  });
});
