import { z } from 'zod';

import { companyRecordSchema, monthSchema } from '../records/fieldSchemas';

/** Everyone in the company can read this record, so it holds no totals. No record means open. */
export const payrollPeriodSchema = companyRecordSchema.extend({
  month: monthSchema,
  /** "closing" refuses changes while the month's timesheets are being stored. */
  status: z.enum(['open', 'closing', 'closed']),
});
export type PayrollPeriod = z.infer<typeof payrollPeriodSchema>;

export function getPayrollPeriodId(companyId: string, month: string): string {
  return `${companyId}_${month}`;
}
