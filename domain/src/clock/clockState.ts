import { z } from 'zod';

import { dateSchema, employeeRecordSchema, idSchema, instantSchema } from '../records/fieldSchemas';

const openSessionSchema = z.object({
  start: instantSchema,
  expiresAt: instantSchema,
  workDate: dateSchema,
  shiftId: idSchema.nullable(),
  centerId: idSchema.nullable(),
  activityId: idSchema.nullable(),
  isOnBreak: z.boolean(),
});

/** The id is the employee's id. */
export const clockStateSchema = employeeRecordSchema.extend({
  lastEventAt: instantSchema,
  lastSequenceNumber: z.number().int(),
  lastWorkDate: dateSchema,
  openSession: openSessionSchema.nullable(),
});
export type ClockState = z.infer<typeof clockStateSchema>;

export type ClockStatus = 'off' | 'working' | 'on_break';

/** Expiry is derived by each reader, so no scheduled job has to close a session. */
export function getClockStatus(
  state: Pick<ClockState, 'openSession'> | null,
  now: number,
): ClockStatus {
  const session = state?.openSession;
  if (!session || now >= session.expiresAt) return 'off';
  return session.isOnBreak ? 'on_break' : 'working';
}
