import { z } from 'zod';

import { monthSummarySchema } from '../history/monthSummary';
import { employeeRecordSchema, idSchema, monthSchema } from '../records/fieldSchemas';

/** One person's month, with every name that is shown or exported beside it. */
const timesheetContentSchema = z.object({
  employeeId: idSchema,
  fullName: z.string(),
  employeeNo: z.string(),
  department: z.string(),
  active: z.boolean(),
  /** The names of the centers and activities that `summary` refers to, by id. */
  centerNames: z.record(idSchema, z.string()),
  activityNames: z.record(idSchema, z.string()),
  summary: monthSummarySchema,
});
export type TimesheetContent = z.infer<typeof timesheetContentSchema>;

/**
 * Never modified: each attempt to close a month writes its own set, and only the set that the
 * closed PayrollPeriod names is read. An interrupted or reopened close therefore shows nowhere.
 */
export const timesheetSchema = employeeRecordSchema.extend({
  ...timesheetContentSchema.shape,
  month: monthSchema,
  closeId: idSchema,
});
export type Timesheet = z.infer<typeof timesheetSchema>;

export function getTimesheetId(employeeId: string, closeId: string): string {
  return `${employeeId}_${closeId}`;
}
