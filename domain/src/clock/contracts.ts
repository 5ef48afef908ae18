import { z } from 'zod';

import { coordinatesSchema } from '../company/center';
import { ROLES } from '../employees/employee';
import { idSchema } from '../records/fieldSchemas';
import { clockEventSchema, clockEventTypeSchema, rejectedClockEventSchema } from './clockEvent';

export const MAX_TAPS_PER_CALL = 25;

/** Any integer, because a wrong phone clock must not make a queued tap unsendable. */
const deviceTimeSchema = z.number().int();

export const clockTapSchema = z.strictObject({
  id: z.uuid(),
  type: clockEventTypeSchema,
  /** By the phone's clock. */
  tappedAt: deviceTimeSchema,
  wasOffline: z.boolean().default(false),
  /** Server time minus the phone's time, as last measured before the tap. */
  knownOffsetMs: z.number().int().default(0),
  /** The server reads these three fields on a clock-in only. */
  centerId: idSchema.nullable().default(null),
  activityId: idSchema.nullable().default(null),
  fix: z
    .strictObject({
      ...coordinatesSchema.shape,
      accuracyM: z.number().min(0).nullable(),
      capturedAt: z.number(),
      isMocked: z.boolean(),
    })
    .nullable()
    .default(null),
});
export type ClockTap = z.infer<typeof clockTapSchema>;

export const clockResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('stored'), event: clockEventSchema }),
  z.object({
    status: z.literal('rejected'),
    event: rejectedClockEventSchema,
    /** True when the event is in rejectedClockEvents. An online rejection stores nothing. */
    isRetained: z.boolean(),
  }),
]);
export type ClockResult = z.infer<typeof clockResultSchema>;

export const recordClockEventsContract = {
  name: 'recordClockEvents',
  roles: ROLES,
  input: z.strictObject({
    /** The queue's owner. It must be the caller, whose token can change while taps are queued. */
    employeeId: idSchema,
    /** By the phone's clock, taken on each attempt. */
    sentAt: deviceTimeSchema,
    /** In the order of tapping. */
    events: z.array(clockTapSchema).min(1).max(MAX_TAPS_PER_CALL),
  }),
  output: z.object({ results: z.array(clockResultSchema), serverOffsetMs: z.number().int() }),
  maxCallsPerMinute: 120,
};
export type RecordClockEventsInput = z.output<typeof recordClockEventsContract.input>;
export type RecordClockEventsOutput = z.output<typeof recordClockEventsContract.output>;
