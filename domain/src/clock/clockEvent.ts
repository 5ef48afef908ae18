import { z } from 'zod';

import { dateSchema, employeeRecordSchema, idSchema, instantSchema } from '../records/fieldSchemas';
import { violationSchema } from '../violations/violation';

export const clockEventTypeSchema = z.enum(['in', 'break_start', 'break_end', 'out']);
export type ClockEventType = z.infer<typeof clockEventTypeSchema>;

export const clockEventFlagSchema = z.enum([
  'offline',
  'device_clock_skew',
  'outside_geofence',
  'no_location',
  'mock_location',
]);

export const clockEventSchema = employeeRecordSchema.extend({
  type: clockEventTypeSchema,
  at: instantSchema,
  /** Orders the employee's events where `at` is equal. */
  sequenceNumber: z.number().int(),
  receivedAt: instantSchema,
  /** Fixed at clock-in for the whole session, as are shiftId, centerId, activityId and expiresAt. */
  workDate: dateSchema,
  shiftId: idSchema.nullable(),
  centerId: idSchema.nullable(),
  activityId: idSchema.nullable(),
  expiresAt: instantSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  locationStatus: z.enum(['inside', 'outside', 'none']),
  source: z.enum(['device', 'correction']),
  offlineQueued: z.boolean(),
  flags: z.array(clockEventFlagSchema),
  /** The correction request that wrote this event. */
  requestId: idSchema.nullable(),
  /** The correction request that replaced this event in calculations. */
  supersededBy: idSchema.nullable(),
});
export type ClockEvent = z.infer<typeof clockEventSchema>;

export const rejectedClockEventSchema = employeeRecordSchema.extend({
  type: clockEventTypeSchema,
  at: instantSchema,
  receivedAt: instantSchema,
  workDate: dateSchema,
  centerId: idSchema.nullable(),
  activityId: idSchema.nullable(),
  violation: violationSchema,
  /** The approved correction request that settled this event. */
  supersededBy: idSchema.nullable(),
});
export type RejectedClockEvent = z.infer<typeof rejectedClockEventSchema>;
