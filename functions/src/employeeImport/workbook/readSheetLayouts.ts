// Reads what read-excel-file omits: it drops number formats, and returns an error cell as empty.
import { posix } from 'node:path';

import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Unzipped } from 'fflate';

import { forEachElement, type XmlElement } from './forEachElement';
import { MAX_UNZIPPED_SIZE_MB } from './unzipWorkbook';

/** A sheet is read as a full table, so one value in a distant cell makes a small file large. */
const MAX_CELL_COUNT = 5_000_000;

export interface CellDetails {
  /** Present for a number format that the workbook defines. No built-in one adds digits. */
  formatCode?: string;
  /** The error, or the formula of a cell that was never calculated. */
  errorText?: string;
}

export interface SheetLayout {
  /** The extent of the cells that have content. */
  rowCount: number;
  columnCount: number;
  /** Includes rows that are only formatted, which read-excel-file also allocates. */
  lastRowNumber: number;
  /** By zero-based "rowIndex,columnIndex". */
  cells: Map<string, CellDetails>;
}

function readPartPaths(parts: Unzipped): { id?: string; type: string; path: string }[] {
  const relationships: XmlElement[] = [];
  forEachElement(parts['xl/_rels/workbook.xml.rels'], 'Relationship', (element) =>
    relationships.push(element),
  );
  return relationships.map(({ attributes: { Id, Type = '', Target = '' } }) => ({
    id: Id,
    type: posix.basename(Type),
    path: posix.resolve('/xl', Target).slice(1),
  }));
}

/** Returns the format code of each cell style, by the style's index. */
function readFormatCodes(styles: Uint8Array | undefined): (string | undefined)[] {
  const codesById = new Map<string | undefined, string | undefined>();
  forEachElement(styles, 'numFmts', ({ children }) => {
    for (const { attributes } of children) {
      codesById.set(attributes.numFmtId, attributes.formatCode);
    }
  });
  let formatCodes: (string | undefined)[] = [];
  forEachElement(styles, 'cellXfs', ({ children }) => {
    formatCodes = children.map(({ attributes }) => codesById.get(attributes.numFmtId));
  });
  return formatCodes;
}

function parseAddress(address = ''): { rowIndex: number; columnIndex: number } {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  if (!letters) throw new SyntaxError(`Cell address "${address}" is invalid`);
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

function findErrorText({ attributes, children }: XmlElement): string | undefined {
  const value = children.find(({ name }) => name === 'v')?.text;
  if (attributes.t === 'e') return value;
  const formula = children.find(({ name }) => name === 'f');
  return formula && !value && attributes.t !== 'str' ? `=${formula.text}` : undefined;
}

function readSheetLayout(
  sheet: Uint8Array | undefined,
  formatCodes: (string | undefined)[],
): SheetLayout {
  const layout: SheetLayout = { rowCount: 0, columnCount: 0, lastRowNumber: 0, cells: new Map() };
  forEachElement(sheet, 'row', (row) => {
    layout.lastRowNumber = Math.max(layout.lastRowNumber, Number(row.attributes.r) || 0);
    for (const cell of row.children) {
      if (cell.name !== 'c' || cell.children.length === 0) continue;
      const { rowIndex, columnIndex } = parseAddress(cell.attributes.r);
      layout.rowCount = Math.max(layout.rowCount, rowIndex + 1);
      layout.columnCount = Math.max(layout.columnCount, columnIndex + 1);
      const formatCode = formatCodes[Number(cell.attributes.s ?? 0)];
      const errorText = findErrorText(cell);
      if (formatCode || errorText) {
        layout.cells.set(`${rowIndex},${columnIndex}`, { formatCode, errorText });
      }
    }
  });
  return layout;
}

/** Returns the sheets' layouts in workbook order. Refuses over MAX_CELL_COUNT cells in all. */
export function readSheetLayouts(parts: Unzipped): SheetLayout[] {
  const partPaths = readPartPaths(parts);
  const stylesPath = partPaths.find(({ type }) => type === 'styles')?.path ?? '';
  const formatCodes = readFormatCodes(parts[stylesPath]);
  const layouts: SheetLayout[] = [];
  let cellCount = 0;

  forEachElement(parts['xl/workbook.xml'], 'sheet', ({ attributes }) => {
    const sheetPath = partPaths.find(({ id }) => id === attributes.id)?.path ?? '';
    const layout = readSheetLayout(parts[sheetPath], formatCodes);
    cellCount += Math.max(layout.lastRowNumber, layout.rowCount * layout.columnCount);
    if (cellCount > MAX_CELL_COUNT) {
      throw new ViolationError('import_workbook_too_large', { maxSizeMb: MAX_UNZIPPED_SIZE_MB });
    }
    layouts.push(layout);
  });
  return layouts;
}
