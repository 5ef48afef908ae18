import { z } from 'zod';

import { idSchema, instantSchema } from '../records/fieldSchemas';
import { employeeRequestSchema } from '../requests/employeeRequest';
import { type ShiftSummary, shiftSummarySchema } from '../shifts/shift';

/** The statuses that the HR home counts and lists. */
export const LISTED_PRESENCE_STATUSES = ['working', 'on_break', 'not_in', 'on_leave'] as const;
export type ListedPresenceStatus = (typeof LISTED_PRESENCE_STATUSES)[number];

export const listedPresenceSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.enum(['working', 'on_break']),
    clockInAt: instantSchema,
    centerId: idSchema.nullable(),
  }),
  z.object({ status: z.literal('not_in'), shift: shiftSummarySchema }),
  z.object({
    status: z.literal('on_leave'),
    leave: employeeRequestSchema.pick({
      category: true,
      status: true,
      halfDay: true,
      endDate: true,
    }),
  }),
]);
export type ListedPresence = z.infer<typeof listedPresenceSchema>;

export type Presence =
  | ListedPresence
  | { status: 'starts_later'; shift: ShiftSummary }
  | { status: 'clocked_out' | 'off' };

export function isListedPresence(presence: Presence): presence is ListedPresence {
  return LISTED_PRESENCE_STATUSES.some((status) => status === presence.status);
}
