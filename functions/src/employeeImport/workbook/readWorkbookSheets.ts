import type { ImportCell } from '@larkshift/domain/employeeImport/importCell';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { zipSync } from 'fflate';
import { format as formatNumber } from 'numfmt';
import readExcelFile from 'read-excel-file/node';

import { type CellDetails, readSheetLayouts, type SheetLayout } from './readSheetLayouts';
import { unzipWorkbook } from './unzipWorkbook';

/** These formats display a long number in scientific notation, though its digits are stored. */
const PLAIN_FORMAT_PATTERN = /^(general|@)$/i;

interface WorkbookSheet {
  name: string;
  table: ImportCell[][];
}

function toImportCell(
  value: unknown,
  { formatCode = 'General', errorText }: CellDetails = {},
): ImportCell {
  if (errorText) return { type: 'error', text: errorText };
  if (value instanceof Date) return { type: 'date', text: value.toISOString().slice(0, 10) };
  if (typeof value !== 'number') return String(value ?? '');
  const isPlain = PLAIN_FORMAT_PATTERN.test(formatCode);
  const text = isPlain ? String(value) : formatNumber(formatCode, value, { throws: false });
  return { type: 'number', value, text };
}

function buildTable(values: unknown[][], layout: SheetLayout): ImportCell[][] {
  return Array.from({ length: layout.rowCount }, (_row, rowIndex) =>
    Array.from({ length: layout.columnCount }, (_cell, columnIndex) =>
      toImportCell(values[rowIndex]?.[columnIndex], layout.cells.get(`${rowIndex},${columnIndex}`)),
    ),
  );
}

export async function readWorkbookSheets(content: Buffer): Promise<WorkbookSheet[]> {
  try {
    const parts = unzipWorkbook(content);
    const layouts = readSheetLayouts(parts);
    // read-excel-file bounds no size, so it receives only the parts that were checked.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet: name, data }, index) => {
      const layout = layouts[index];
      if (!layout) throw new RangeError(`Sheet "${name}" has no layout`);
      return { name, table: buildTable(data, layout) };
    });
  } catch (error) {
    if (error instanceof ViolationError) throw error;
    throw new ViolationError('import_unreadable_workbook', { detail: String(error).slice(0, 200) });
  }
}
