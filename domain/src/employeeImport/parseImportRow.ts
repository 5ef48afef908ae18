import type { z } from 'zod';

import type { Center } from '../company/center';
import {
  DEFAULT_ANNUAL_LEAVE_DAYS,
  DEFAULT_WORK_WEEKDAYS,
  type Role,
  ROLES,
} from '../employees/employee';
import { inviteeSchema } from '../employees/employeeDetails';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { ImportedPerson } from './contracts';
import { type ImportField, toMatchKey } from './importColumns';
import { parseWeekdays } from './parseWeekdays';
import type { ImportRow } from './readImportRows';

const ROLE_NAMES: Record<Role, string[]> = {
  employee: ['employee', 'staff', 'worker', 'empleado', 'empleada', 'trabajador', 'trabajadora'],
  manager: ['manager', 'supervisor', 'responsable', 'encargado', 'encargada', 'gerente'],
  hr: ['hr', 'hradministrator', 'hradmin', 'humanresources', 'rrhh', 'recursoshumanos'],
};

/** Excel saves a long number as, for example, 1.23457E+11, and the digits are lost. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

/** Three decimals are refused, because "1.500" can also mean fifteen hundred. */
const DECIMAL_PATTERN = /^\d+([.,]\d{1,2})?$/;

const fields = inviteeSchema.shape;

function parseText(
  row: ImportRow,
  field: ImportField,
  schema: z.ZodType<string, string>,
  text = row.getText(field),
): string {
  if (!schema.safeParse(text).success) row.addProblem(field, text ? 'too_long' : 'required');
  return text;
}

function parseFullName(row: ImportRow): string {
  const nameParts = (['firstName', 'lastName', 'secondLastName'] as const).map(row.getText);
  const fullName = row.getText('fullName') || nameParts.filter(Boolean).join(' ');
  const field = row.hasColumn('fullName') ? 'fullName' : 'firstName';
  return parseText(row, field, fields.fullName, fullName);
}

function parseEmail(row: ImportRow): string {
  const email = row.getText('email').toLowerCase();
  if (!fields.email.safeParse(email).success) {
    row.addProblem('email', email ? 'invalid_email' : 'required');
  }
  return email;
}

function parseEmployeeNo(row: ImportRow): string {
  const employeeNo = parseText(row, 'employeeNo', fields.employeeNo);
  if (SCIENTIFIC_NOTATION_PATTERN.test(employeeNo)) row.addProblem('employeeNo', 'converted_value');
  return employeeNo;
}

function parseRole(row: ImportRow): Role {
  const text = row.getText('role');
  const role = ROLES.find((candidate) => ROLE_NAMES[candidate].includes(toMatchKey(text)));
  if (text && !role) row.addProblem('role', 'invalid_role');
  return role ?? 'employee';
}

function parseAllowance(row: ImportRow): number {
  const text = row.getText('annualLeaveDays');
  if (!text) return DEFAULT_ANNUAL_LEAVE_DAYS;
  const days = Number(text.replace(',', '.'));
  if (!DECIMAL_PATTERN.test(text) || !fields.annualLeaveDays.safeParse(days).success) {
    row.addProblem('annualLeaveDays', 'invalid_allowance');
  }
  return days;
}

function parseWorkWeekdays(row: ImportRow): number[] {
  const text = row.getText('workWeekdays');
  const weekdays = parseWeekdays(text);
  if (text && !weekdays) row.addProblem('workWeekdays', 'invalid_weekdays');
  return weekdays ?? DEFAULT_WORK_WEEKDAYS;
}

function parseCenterId(row: ImportRow, centers: Center[]): string | null {
  const name = normalizeSearchText(row.getText('center'));
  if (!name) return null;
  const center = centers.find(
    (candidate) => !candidate.archived && normalizeSearchText(candidate.name) === name,
  );
  if (!center) row.addProblem('center', 'unknown_center');
  return center?.id ?? null;
}

/** The result is valid only if `row` has no problems afterwards. The manager is resolved later. */
export function parseImportRow(row: ImportRow, centers: Center[]): ImportedPerson {
  return {
    fullName: parseFullName(row),
    email: parseEmail(row),
    employeeNo: parseEmployeeNo(row),
    position: parseText(row, 'position', fields.position),
    department: parseText(row, 'department', fields.department),
    defaultCenterId: parseCenterId(row, centers),
    role: parseRole(row),
    annualLeaveDays: parseAllowance(row),
    workWeekdays: parseWorkWeekdays(row),
    managerEmail: null,
  };
}
