import type { ImportField } from './importColumns';
import type { ImportProblem } from './importProblem';

/** Text, or a workbook cell of another type together with the text that it displays. */
export type ImportCell =
  | string
  | { type: 'number'; text: string; value: number }
  | { type: 'date' | 'error'; text: string };

/** A spreadsheet keeps 15 significant digits, and replaces further ones with zeros. */
const MIN_INEXACT_NUMBER = 1e15;

/** An error as a CSV export spells it, such as #N/A, #REF! or #¡VALOR!. */
const ERROR_TEXT_PATTERN = /^#(N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?])$/u;

const IDENTIFIER_FIELDS: ImportField[] = ['employeeNo', 'manager'];

/** Removes invisible characters, and turns line breaks and no-break spaces into single spaces. */
export function toPlainText(cell: ImportCell = ''): string {
  return (typeof cell === 'string' ? cell : cell.text)
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** An allowance is a quantity, so a number format that rounds it does not apply. */
export function getCellText(cell: ImportCell = '', field: ImportField): string {
  const isQuantity =
    field === 'annualLeaveDays' && typeof cell !== 'string' && cell.type === 'number';
  return isQuantity ? String(cell.value) : toPlainText(cell);
}

/** A number loses the zeros that end its decimals, and its separators depend on the language. */
function isExactIdentifier({ value, text }: { value: number; text: string }): boolean {
  return Number.isInteger(value) && value < MIN_INEXACT_NUMBER && !/[.,%]/.test(text);
}

/** Returns why the cell may not hold what its author meant. */
export function findCellProblem(
  cell: ImportCell = '',
  field: ImportField,
): ImportProblem['code'] | null {
  if (typeof cell === 'string') return ERROR_TEXT_PATTERN.test(cell.trim()) ? 'error_value' : null;
  if (cell.type !== 'number') return cell.type === 'error' ? 'error_value' : 'converted_value';
  return IDENTIFIER_FIELDS.includes(field) && !isExactIdentifier(cell) ? 'converted_value' : null;
}
