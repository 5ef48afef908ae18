import { z } from 'zod';

import { ACCOUNT_VIOLATION_CODES } from '../account/violationCodes';
import { AUTH_VIOLATION_CODES } from '../auth/violationCodes';
import { CLOCK_VIOLATION_CODES } from '../clock/violationCodes';
import { COMPANY_VIOLATION_CODES } from '../company/violationCodes';
import { CORRECTION_VIOLATION_CODES } from '../corrections/violationCodes';
import { EMPLOYEE_IMPORT_VIOLATION_CODES } from '../employeeImport/violationCodes';
import { EMPLOYEE_VIOLATION_CODES } from '../employees/violationCodes';
import { FILE_VIOLATION_CODES } from '../files/violationCodes';
import { HOLIDAY_VIOLATION_CODES } from '../holidays/violationCodes';
import { REQUEST_VIOLATION_CODES } from '../requests/violationCodes';
import { SHIFT_VIOLATION_CODES } from '../shifts/violationCodes';
import { TIMESHEET_VIOLATION_CODES } from '../timesheets/violationCodes';

const COMMON_VIOLATION_CODES = [
  'account_inactive',
  'forbidden',
  'invalid_input',
  'month_closed',
  'nonexistent_time',
  'not_found',
  'rate_limited',
  'write_limit_reached',
] as const;

/** A broken business rule. The app translates `code`, and interpolates `params`. */
export const violationSchema = z.object({
  code: z.enum([
    ...COMMON_VIOLATION_CODES,
    ...ACCOUNT_VIOLATION_CODES,
    ...AUTH_VIOLATION_CODES,
    ...CLOCK_VIOLATION_CODES,
    ...COMPANY_VIOLATION_CODES,
    ...CORRECTION_VIOLATION_CODES,
    ...EMPLOYEE_IMPORT_VIOLATION_CODES,
    ...EMPLOYEE_VIOLATION_CODES,
    ...FILE_VIOLATION_CODES,
    ...HOLIDAY_VIOLATION_CODES,
    ...REQUEST_VIOLATION_CODES,
    ...SHIFT_VIOLATION_CODES,
    ...TIMESHEET_VIOLATION_CODES,
  ]),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});

export type Violation = z.infer<typeof violationSchema>;
export type ViolationCode = Violation['code'];

export class ViolationError extends Error {
  readonly violation: Violation;

  constructor(code: ViolationCode, params: Violation['params'] = {}) {
    super(`${code} ${JSON.stringify(params)}`);
    this.name = 'ViolationError';
    this.violation = { code, params };
  }
}
