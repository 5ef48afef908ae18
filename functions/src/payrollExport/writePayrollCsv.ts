import Papa from 'papaparse';

import { LIST_SEPARATOR, type PayrollTable } from './payrollTables';

/** Papa Parse's default pattern misses text that contains a line break. */
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;

/** Text that a spreadsheet would evaluate gets a leading apostrophe. Negative numbers do not. */
export function writePayrollCsv({ columnKeys, rows }: PayrollTable): Buffer {
  const records = rows.map((row) =>
    columnKeys.map((key) => {
      const value = row[key];
      return Array.isArray(value) ? value.join(LIST_SEPARATOR) : value;
    }),
  );
  const text = Papa.unparse([columnKeys, ...records], { escapeFormulae: FORMULA_PREFIX_PATTERN });
  // Without the byte-order mark, Excel reads UTF-8 as the system's legacy encoding.
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
