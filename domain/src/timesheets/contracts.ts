import { z } from 'zod';

import { monthSummarySchema } from '../history/monthSummary';
import { idSchema, monthSchema, noteSchema } from '../records/fieldSchemas';
import { exportedFileSchema, exportLanguageSchema } from '../spreadsheets/exportedFile';
import { closeBlockerSchema } from './closeBlocker';

const BULK_TIMEOUT_SECONDS = 300;

const monthInputSchema = z.strictObject({ month: monthSchema });

const timesheetRowSchema = z.object({
  employeeId: idSchema,
  fullName: z.string(),
  active: z.boolean(),
  totals: monthSummarySchema.shape.totals,
  /** The days with a flag that deserves a look but does not block the close. */
  flaggedDayCount: z.number().int(),
});
export type TimesheetRow = z.infer<typeof timesheetRowSchema>;

/** One page of the company for HR, or of the caller's reports for a manager, in name order. */
export const listTimesheetsContract = {
  name: 'listTimesheets',
  roles: ['manager', 'hr'] as const,
  input: monthInputSchema.extend({
    searchText: z.string().max(100),
    /** The nextCursor of the previous page. */
    cursor: z.strictObject({ sortName: z.string().max(500), employeeId: idSchema }).nullable(),
  }),
  output: z.object({
    rows: z.array(timesheetRowSchema),
    nextCursor: z.object({ sortName: z.string(), employeeId: idSchema }).nullable(),
  }),
  maxCallsPerMinute: 120,
};
export type TimesheetPage = z.infer<typeof listTimesheetsContract.output>;

export const getTimesheetTotalsContract = {
  name: 'getTimesheetTotals',
  roles: ['manager', 'hr'] as const,
  input: monthInputSchema,
  output: z.object({
    personCount: z.number().int(),
    workedMinutes: z.number().int(),
    scheduledMinutes: z.number().int(),
    /** Null while a shift of the month can still be ahead or in progress. */
    differenceMinutes: z.number().int().nullable(),
  }),
  maxCallsPerMinute: 120,
};
export type TimesheetTotals = z.infer<typeof getTimesheetTotalsContract.output>;

export const listCloseBlockersContract = {
  name: 'listCloseBlockers',
  roles: ['manager', 'hr'] as const,
  input: monthInputSchema,
  output: z.object({
    /** The earliest blockers. blockerCount and blockedEmployeeIds cover all of them. */
    blockers: z.array(closeBlockerSchema.extend({ fullName: z.string() })),
    blockerCount: z.number().int(),
    blockedEmployeeIds: z.array(idSchema),
  }),
  maxCallsPerMinute: 120,
};
export type CloseBlockerList = z.infer<typeof listCloseBlockersContract.output>;

export const closeMonthContract = {
  name: 'closeMonth',
  roles: ['hr'] as const,
  input: monthInputSchema,
  output: z.null(),
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
  maxCallsPerMinute: 20,
};

export const reopenMonthContract = {
  name: 'reopenMonth',
  roles: ['hr'] as const,
  input: monthInputSchema.extend({ reason: noteSchema.min(1) }),
  output: z.null(),
};

export const PAYROLL_FORMATS = ['xlsx', 'csv_summary', 'csv_detail'] as const;
export type PayrollFormat = (typeof PAYROLL_FORMATS)[number];

export const exportPayrollContract = {
  name: 'exportPayroll',
  roles: ['hr'] as const,
  input: monthInputSchema.extend({
    format: z.enum(PAYROLL_FORMATS),
    language: exportLanguageSchema,
  }),
  output: exportedFileSchema,
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
  maxCallsPerMinute: 20,
};
