import { normalizeSearchText } from '../search/normalizeSearchText';
import type { ImportCell } from './importCell';

/** Where a file has several columns for one field, the name that is listed first wins. */
const COLUMN_NAMES = {
  fullName: `full name, employee name, display name, nombre completo, nombre y apellidos,
    apellidos y nombre, nombre del empleado`,
  firstName: 'first name, given name, forename, name, nombre',
  lastName: 'last name, surname, family name, apellidos, apellido, primer apellido, apellido 1',
  secondLastName: 'second surname, segundo apellido, apellido 2',
  email: `work email, company email, business email, correo de empresa, correo corporativo,
    email corporativo, email, email address, mail, correo electronico, correo, direccion de correo`,
  employeeNo: `employee id, employee number, employee no, employee code, emp id, emp no, staff id,
    staff number, staff no, worker id, personnel number, payroll number, numero de empleado,
    numero empleado, n de empleado, no de empleado, n empleado, no empleado, num empleado,
    id de empleado, id empleado, codigo de empleado, codigo empleado, matricula, id, codigo`,
  position: 'position, job title, job, puesto, puesto de trabajo, cargo',
  department: 'department, dept, team, departamento, dpto, area',
  center: `work center, work centre, center, centre, workplace, site, centro de trabajo, centro,
    sede`,
  manager: `manager email, supervisor email, correo del responsable, email del responsable,
    manager id, manager employee id, supervisor id, id del responsable, manager, line manager,
    reports to, supervisor, manager name, responsable, jefe, superior`,
  role: 'role, app role, access level, rol, perfil',
  annualLeaveDays: `vacation days, annual leave days, annual leave, leave days, allowance,
    holiday allowance, vacation, dias de vacaciones, dias vacaciones, vacaciones`,
  workWeekdays: 'working days, work days, working weekdays, dias laborables, dias de trabajo',
};

export type ImportField = keyof typeof COLUMN_NAMES;

const MAX_TITLE_ROW_COUNT = 50;
const MIN_RECOGNIZED_COLUMN_COUNT = 2;

/** Ignores letter case, accents, punctuation and a parenthesized remark such as "(optional)". */
export function toMatchKey(text: string): string {
  return normalizeSearchText(text).replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

function isImportField(name: string): name is ImportField {
  return name in COLUMN_NAMES;
}

const KNOWN_COLUMNS = new Map(
  Object.keys(COLUMN_NAMES)
    .filter(isImportField)
    .flatMap((field) =>
      COLUMN_NAMES[field].split(',').map((name, rank) => [toMatchKey(name), { field, rank }]),
    ),
);

export interface ImportHeader {
  rowIndex: number;
  columnNames: string[];
  columnIndexes: Map<ImportField, number>;
  /** The columns that repeat the name of a column in use. */
  duplicateNames: string[];
}

function readHeader(cells: ImportCell[], rowIndex: number): ImportHeader {
  const columnNames = cells.map((cell) => (typeof cell === 'string' ? cell.trim() : ''));
  const matches = columnNames
    .flatMap((name, index) => {
      const column = KNOWN_COLUMNS.get(toMatchKey(name));
      return column ? { ...column, name, index } : [];
    })
    .sort((first, second) => first.rank - second.rank);

  const bestMatches = new Map<ImportField, (typeof matches)[number]>();
  const duplicateNames: string[] = [];
  for (const match of matches) {
    const bestMatch = bestMatches.get(match.field);
    if (!bestMatch) bestMatches.set(match.field, match);
    else if (bestMatch.rank === match.rank) duplicateNames.push(match.name);
  }
  const columnIndexes = new Map([...bestMatches].map(([field, { index }]) => [field, index]));
  return { rowIndex, columnNames, columnIndexes, duplicateNames };
}

/** Returns the row with the most known column names, which skips titles above it. */
export function findImportHeader(rows: ImportCell[][]): ImportHeader | undefined {
  return rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .map(readHeader)
    .filter(({ columnIndexes }) => columnIndexes.size >= MIN_RECOGNIZED_COLUMN_COUNT)
    .sort((first, second) => second.columnIndexes.size - first.columnIndexes.size)[0];
}
