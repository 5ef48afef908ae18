import { findCellProblem, getCellText, type ImportCell, toPlainText } from './importCell';
import type { ImportField, ImportHeader } from './importColumns';
import type { ImportProblem } from './importProblem';

const MAX_QUOTED_VALUE_LENGTH = 60;

/** One non-blank row under the header, which collects its own problems. */
export interface ImportRow {
  rowNumber: number;
  problems: ImportProblem[];
  hasColumn: (field: ImportField) => boolean;
  /** Returns '' for an empty cell and for a column that the file lacks. */
  getText: (field: ImportField) => string;
  /** Keeps the first problem of each cell. It ignores a column that the file lacks. */
  addProblem: (field: ImportField, code: ImportProblem['code'], otherRowNumber?: number) => void;
}

function createImportRow(cells: ImportCell[], rowNumber: number, header: ImportHeader): ImportRow {
  const { columnIndexes, columnNames } = header;
  const problems: ImportProblem[] = [];
  const getText = (field: ImportField): string =>
    getCellText(cells[columnIndexes.get(field) ?? -1], field);
  const addProblem: ImportRow['addProblem'] = (field, code, otherRowNumber) => {
    const columnName = columnNames[columnIndexes.get(field) ?? -1];
    if (!columnName || problems.some((problem) => problem.columnName === columnName)) return;
    const value = getText(field).slice(0, MAX_QUOTED_VALUE_LENGTH);
    problems.push({ code, rowNumber, columnName, value, otherRowNumber: otherRowNumber ?? null });
  };

  for (const [field, index] of columnIndexes) {
    const code = findCellProblem(cells[index], field);
    if (code) addProblem(field, code);
  }
  // An unquoted separator inside a value moves the rest of the row one column to the right.
  const extraText = cells.slice(columnNames.length).map(toPlainText).find(Boolean);
  if (extraText) {
    const value = extraText.slice(0, MAX_QUOTED_VALUE_LENGTH);
    problems.push({
      code: 'extra_cells',
      rowNumber,
      columnName: null,
      value,
      otherRowNumber: null,
    });
  }
  const hasColumn = (field: ImportField): boolean => columnIndexes.has(field);
  return { rowNumber, problems, hasColumn, getText, addProblem };
}

/** Skips blank rows, and repeats of the header such as a paginated report has. */
export function readImportRows(table: ImportCell[][], header: ImportHeader): ImportRow[] {
  const headerText = header.columnNames.map(toPlainText).join('');
  return table.flatMap((cells, rowIndex) => {
    const rowText = cells.map(toPlainText).join('');
    if (rowIndex <= header.rowIndex || rowText === '' || rowText === headerText) return [];
    return createImportRow(cells, rowIndex + 1, header);
  });
}
