import { MAX_IMPORT_ROW_COUNT } from '@larkshift/domain/employeeImport/contracts';
import type { ImportCell } from '@larkshift/domain/employeeImport/importCell';
import {
  findImportHeader,
  type ImportHeader,
} from '@larkshift/domain/employeeImport/importColumns';
import { type ImportRow, readImportRows } from '@larkshift/domain/employeeImport/readImportRows';
import { ViolationError } from '@larkshift/domain/violations/violation';
import Papa from 'papaparse';

import { decodeUtf8 } from '../parsing/decodeUtf8';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const CSV_DELIMITERS = [',', ';', '\t', '|'];

/** Takes the delimiter that yields the most known columns; a title row misleads Papa's own guess. */
function readCsvTable(content: Buffer): ImportCell[][] {
  const text = decodeUtf8(content, 'import_not_utf8').replace(/\r\n?/g, '\n');
  const { data, errors } = CSV_DELIMITERS.map((delimiter) => {
    const result = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    return { ...result, columnCount: findImportHeader(result.data)?.columnIndexes.size ?? 0 };
  }).reduce((best, result) => (result.columnCount > best.columnCount ? result : best));

  const [error] = errors;
  if (error) throw new ViolationError('import_unclosed_quote', { rowNumber: (error.row ?? 0) + 1 });
  return data;
}

async function readWorkbookTable(content: Buffer): Promise<ImportCell[][]> {
  // Loaded on first use, which keeps the workbook libraries out of every function's cold start.
  const { readWorkbookSheets } = await import('./workbook/readWorkbookSheets');
  const sheets = await readWorkbookSheets(content);
  const employeeSheets = sheets.filter(({ table }) => findImportHeader(table));

  const [employeeSheet, otherSheet] = employeeSheets;
  if (employeeSheet && otherSheet) {
    const sheetNames = employeeSheets.map(({ name }) => name).join(', ');
    throw new ViolationError('import_multiple_sheets', { sheetNames });
  }
  return employeeSheet?.table ?? [];
}

/** Reads an XLSX workbook or a UTF-8 CSV file. The content decides which, not the file's name. */
export async function readImportFile(
  content: Buffer,
): Promise<{ header: ImportHeader; rows: ImportRow[] }> {
  const isWorkbook = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const table = isWorkbook ? await readWorkbookTable(content) : readCsvTable(content);
  const header = findImportHeader(table);
  if (!header) throw new ViolationError('import_header_missing');

  const rows = readImportRows(table, header);
  if (rows.length === 0) throw new ViolationError('import_no_rows');
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    const params = { rowCount: rows.length, maxRowCount: MAX_IMPORT_ROW_COUNT };
    throw new ViolationError('import_too_many_rows', params);
  }
  return { header, rows };
}
