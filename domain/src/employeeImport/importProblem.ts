import { z } from 'zod';

export const importProblemSchema = z.object({
  code: z.enum([
    'ambiguous_manager',
    'converted_value',
    'duplicate_column',
    'duplicate_value',
    'email_in_use',
    'employee_no_in_use',
    'error_value',
    'extra_cells',
    'invalid_allowance',
    'invalid_email',
    'invalid_role',
    'invalid_weekdays',
    'manager_cycle',
    'manager_not_eligible',
    'missing_email_column',
    'missing_employee_no_column',
    'missing_name_column',
    'required',
    'too_long',
    'unknown_center',
    'unknown_manager',
  ]),
  /** As a spreadsheet numbers it: from 1, counting title rows and blank rows. */
  rowNumber: z.number().int(),
  /** The column's header as the file spells it. Null for a problem of the whole row. */
  columnName: z.string().nullable(),
  value: z.string(),
  /** The earlier row with the same value, for "duplicate_value". */
  otherRowNumber: z.number().int().nullable(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;
