import type { z } from 'zod';

import { employeeRecordSchema, monthSchema } from '../records/fieldSchemas';

export const timesheetSchema = employeeRecordSchema.extend({ month: monthSchema });
export type Timesheet = z.infer<typeof timesheetSchema>;
