import { z } from 'zod';

import { clockEventFlagSchema } from '../clock/clockEvent';
import { dateSchema, idSchema, instantSchema, monthSchema } from '../records/fieldSchemas';
import { LEAVE_CATEGORIES } from '../requests/employeeRequest';

/** In the order of display, the most urgent first. */
export const DAY_FLAGS = [
  'missing_clock_out',
  'pending_correction',
  'rejected_events',
  'no_entries',
  'long_day',
  'short_rest',
  'corrected',
  'clocks_changed',
  ...clockEventFlagSchema.options,
] as const;
export type DayFlag = (typeof DAY_FLAGS)[number];

const minuteFields = {
  workedMinutes: z.number().int(),
  breakMinutes: z.number().int(),
  /** The theoretical minutes of the shifts, less approved leave. */
  scheduledMinutes: z.number().int(),
  /** Until a day is over it never counts as a shortfall: only the part already worked is due. */
  scheduledToDateMinutes: z.number().int(),
  /** The worked time between 22:00 and 06:00. */
  nightMinutes: z.number().int(),
  /** All the worked time of a work date that is a holiday. */
  holidayMinutes: z.number().int(),
};

const daySummarySchema = z.object({
  date: dateSchema,
  /** The first clock-in. */
  start: instantSchema.nullable(),
  /** The last clock-out. Null while the last session is open, and after it has expired. */
  end: instantSchema.nullable(),
  sessionCount: z.number().int(),
  /** True while a session is open and has not expired. */
  hasOpenSession: z.boolean(),
  ...minuteFields,
  holidayName: z.string().nullable(),
  leave: z.array(z.object({ category: z.enum(LEAVE_CATEGORIES), days: z.number() })),
  /** The distinct centers and activities of the sessions, in time order. */
  centerIds: z.array(idSchema),
  activityIds: z.array(idSchema),
  flags: z.array(z.enum(DAY_FLAGS)),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

export const monthSummarySchema = z.object({
  month: monthSchema,
  /** The company's timezone when the summary was calculated. */
  timezone: z.string(),
  /** In date order. Only dates with entries, a shift, leave, a holiday or a flag have a row. */
  days: z.array(daySummarySchema),
  totals: z.object({
    ...minuteFields,
    /** workedMinutes − scheduledToDateMinutes */
    differenceMinutes: z.number().int(),
    leaveDays: z.record(z.enum(LEAVE_CATEGORIES), z.number()),
  }),
});
export type MonthSummary = z.infer<typeof monthSummarySchema>;
