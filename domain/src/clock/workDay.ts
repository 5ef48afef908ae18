import { z } from 'zod';

import {
  dateSchema,
  employeeRecordSchema,
  idSchema,
  instantSchema,
  intervalSchema,
} from '../records/fieldSchemas';
import { clockEventFlagSchema } from './clockEvent';

const workSessionSchema = z.object({
  start: instantSchema,
  /** Null while the session is open, and after it has expired. */
  end: instantSchema.nullable(),
  expiresAt: instantSchema,
  centerId: idSchema.nullable(),
  activityId: idSchema.nullable(),
  /** Completed intervals only. */
  workIntervals: z.array(intervalSchema),
  breakIntervals: z.array(intervalSchema),
});
export type WorkSession = z.infer<typeof workSessionSchema>;

/** One employee's counted events on one work date. `missing_clock_out` is derived from expiresAt. */
export const workDaySchema = employeeRecordSchema.extend({
  date: dateSchema,
  shiftId: idSchema.nullable(),
  workedMinutes: z.number().int(),
  breakMinutes: z.number().int(),
  sessions: z.array(workSessionSchema),
  /** True when a session has no clock-out. Stored so that month close can query for it. */
  hasUnclosedSession: z.boolean(),
  /** The expiry of the first such session. Stored so that a query can leave out running ones. */
  unclosedExpiresAt: instantSchema.nullable().default(null),
  flags: z.array(z.enum([...clockEventFlagSchema.options, 'rejected_events', 'corrected'])),
});
export type WorkDay = z.infer<typeof workDaySchema>;

export function getWorkDayId(employeeId: string, date: string): string {
  return `${employeeId}_${date}`;
}
