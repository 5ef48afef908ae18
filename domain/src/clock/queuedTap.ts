import { z } from 'zod';

import { clockEventSchema } from './clockEvent';
import { clockTapSchema } from './contracts';

/** A tap with what the phone expects the server to decide, for display until the server answers. */
export const queuedTapSchema = z.object({
  tap: clockTapSchema,
  // The dates are unbounded because they come from a phone clock that may have been reset.
  session: clockEventSchema
    .pick({ shiftId: true, centerId: true, activityId: true })
    .extend({ workDate: z.string(), expiresAt: z.number() }),
  location: clockEventSchema.pick({
    lat: true,
    lng: true,
    accuracyM: true,
    distanceM: true,
    locationStatus: true,
  }),
  flags: clockEventSchema.shape.flags,
});
export type QueuedTap = z.infer<typeof queuedTapSchema>;
