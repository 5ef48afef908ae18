import { z } from 'zod';

import { employeeRecordSchema, idSchema, instantSchema, yearSchema } from '../records/fieldSchemas';

/** One employee's vacation in one year. A year without a record has no adjustments or requests. */
export const leaveBalanceSchema = employeeRecordSchema.extend({
  year: yearSchema,
  takenDays: z.number(),
  pendingDays: z.number(),
  adjustments: z.array(
    z.object({ id: idSchema, days: z.number(), reason: z.string(), createdAt: instantSchema }),
  ),
});
export type LeaveBalance = z.infer<typeof leaveBalanceSchema>;

export function getLeaveBalanceId(employeeId: string, year: number): string {
  return `${employeeId}_${year}`;
}
