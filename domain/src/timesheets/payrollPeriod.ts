import { z } from 'zod';

import { companyRecordSchema, idSchema, monthSchema } from '../records/fieldSchemas';

/** Everyone in the company can read this record, so it holds no totals. No record means open. */
export const payrollPeriodSchema = companyRecordSchema.extend({
  month: monthSchema,
  /** "closing" refuses changes while the month's timesheets are being stored. */
  status: z.enum(['open', 'closing', 'closed']),
  /** Identifies the latest attempt to close the month. Absent while the month is open. */
  closeId: idSchema.optional(),
});
export type PayrollPeriod = z.infer<typeof payrollPeriodSchema>;

export function getPayrollPeriodId(companyId: string, month: string): string {
  return `${companyId}_${month}`;
}

/** Returns the closeId of the timesheets that count, or null unless the month is closed. */
export function getCompletedCloseId(period: PayrollPeriod | undefined): string | null {
  return period?.status === 'closed' ? (period.closeId ?? null) : null;
}
