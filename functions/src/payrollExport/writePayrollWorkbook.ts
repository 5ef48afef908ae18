import writeExcelFile, {
  type Cell,
  type FileContent,
  type Sheet,
} from 'write-excel-file/universal-single-thread';

import type { PayrollColumnKey, PayrollLabels } from './payrollLabels';
import { LIST_SEPARATOR, type PayrollTable, type PayrollValue } from './payrollTables';

const WIDE_COLUMN_KEYS: PayrollColumnKey[] = ['name', 'center', 'holiday', 'flags'];
const COLUMN_WIDTHS = { regular: 17, wide: 30 };

/** These columns are mostly zero. Empty cells sum the same, and are a third less to write. */
const SPARSE_COLUMN_PATTERN = /^(night|holiday)_minutes$|_days$/;

/** A string becomes a text cell, which a spreadsheet never evaluates or converts to a number. */
function toCell(key: PayrollColumnKey, value: PayrollValue, labels: PayrollLabels): Cell {
  if (Array.isArray(value)) {
    return value.map((code) => labels.codes[code]).join(LIST_SEPARATOR) || null;
  }
  if (value === 0 && SPARSE_COLUMN_PATTERN.test(key)) return null;
  if (key === 'date') return new Date(`${value}T00:00:00Z`);
  if (key === 'employee_no') return { value: String(value), format: '@' };
  if (key.endsWith('_hours')) return { value: Number(value), format: '0.00' };
  return value;
}

function buildSheet(
  name: string,
  { columnKeys, rows }: PayrollTable,
  labels: PayrollLabels,
): Sheet<FileContent> {
  const header = columnKeys.map((key): Cell => ({
    value: labels.columns[key],
    fontWeight: 'bold',
  }));
  const cellRows = rows.map((row) =>
    columnKeys.map((key) => toCell(key, row[key] ?? null, labels)),
  );
  return {
    sheet: name,
    data: [header, ...cellRows],
    columns: columnKeys.map((key) => ({
      width: WIDE_COLUMN_KEYS.includes(key) ? COLUMN_WIDTHS.wide : COLUMN_WIDTHS.regular,
    })),
    dateFormat: 'yyyy-mm-dd',
    stickyRowsCount: 1,
    stickyColumnsCount: 2,
  };
}

export async function writePayrollWorkbook(
  { summary, detail }: Record<'summary' | 'detail', PayrollTable>,
  labels: PayrollLabels,
): Promise<Buffer> {
  const workbook = writeExcelFile([
    buildSheet(labels.summarySheet, summary, labels),
    buildSheet(labels.detailSheet, detail, labels),
  ]);
  return Buffer.from(await workbook.toArrayBuffer());
}
