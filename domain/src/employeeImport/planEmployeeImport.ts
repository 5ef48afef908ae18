import type { Center } from '../company/center';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { IMPORT_BATCH_SIZE, type ImportedPerson, type ImportPreview } from './contracts';
import type { ImportField, ImportHeader } from './importColumns';
import type { ImportProblem } from './importProblem';
import { parseImportRow } from './parseImportRow';
import type { ImportRow } from './readImportRows';
import {
  countManagerLevels,
  type ExistingPerson,
  type ImportEntry,
  resolveManagers,
} from './resolveManagers';

interface ImportSources {
  header: ImportHeader;
  rows: ImportRow[];
  centers: Center[];
  existingPeople: ExistingPerson[];
  /** The file's addresses that have an account outside the company. */
  unavailableEmails: Set<string>;
}

const REQUIRED_COLUMNS: [ImportProblem['code'], ImportField[]][] = [
  ['missing_name_column', ['fullName', 'firstName']],
  ['missing_email_column', ['email']],
  ['missing_employee_no_column', ['employeeNo']],
];

function listHeaderProblems(header: ImportHeader): ImportProblem[] {
  const location = { rowNumber: header.rowIndex + 1, value: '', otherRowNumber: null };
  const missingColumns = REQUIRED_COLUMNS.filter(
    ([, fields]) => !fields.some((field) => header.columnIndexes.has(field)),
  );
  return [
    ...missingColumns.map(([code]) => ({ ...location, code, columnName: null })),
    ...header.duplicateNames.map((columnName): ImportProblem => ({
      ...location,
      code: 'duplicate_column',
      columnName,
    })),
  ];
}

function checkUniqueness(entries: ImportEntry[], field: 'email' | 'employeeNo'): void {
  const rowNumbersByKey = new Map<string, number>();
  for (const { row, person } of entries) {
    const key = normalizeSearchText(person[field]);
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber === undefined) rowNumbersByKey.set(key, row.rowNumber);
    else row.addProblem(field, 'duplicate_value', firstRowNumber);
  }
}

/** A batch holds one level of the reporting lines, so its managers exist before it starts. */
function buildBatches(entries: ImportEntry[]): ImportedPerson[][] {
  const levels: ImportedPerson[][][] = [];
  for (const entry of entries) {
    const batches = (levels[countManagerLevels(entry) ?? 0] ??= []);
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.length < IMPORT_BATCH_SIZE) lastBatch.push(entry.person);
    else batches.push([entry.person]);
  }
  return levels.flat();
}

/** A person whose address is already in the company is skipped, and their record is not changed. */
export function planEmployeeImport(sources: ImportSources): ImportPreview {
  const { header, rows, centers, existingPeople, unavailableEmails } = sources;
  const existingEmails = new Set(existingPeople.map(({ email }) => email));
  const existingNumbers = new Set(
    existingPeople.map(({ employeeNo }) => normalizeSearchText(employeeNo)),
  );
  const entries = rows
    .map((row): ImportEntry => ({ row, person: parseImportRow(row, centers) }))
    .filter(({ person }) => !existingEmails.has(person.email));

  checkUniqueness(entries, 'email');
  checkUniqueness(entries, 'employeeNo');
  for (const { row, person } of entries) {
    if (unavailableEmails.has(person.email)) row.addProblem('email', 'email_in_use');
    if (existingNumbers.has(normalizeSearchText(person.employeeNo))) {
      row.addProblem('employeeNo', 'employee_no_in_use');
    }
  }
  resolveManagers(entries, existingPeople);

  const problems = [...listHeaderProblems(header), ...entries.flatMap(({ row }) => row.problems)];
  const usedIndexes = new Set(header.columnIndexes.values());
  return {
    batches: problems.length === 0 ? buildBatches(entries) : [],
    existingCount: rows.length - entries.length,
    defaultAllowanceCount: entries.filter(({ row }) => !row.getText('annualLeaveDays')).length,
    problems,
    ignoredColumnNames: header.columnNames.filter((name, index) => name && !usedIndexes.has(index)),
  };
}
