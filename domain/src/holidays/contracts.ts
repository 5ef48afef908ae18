import { z } from 'zod';

import { idSchema, monthSchema, yearSchema } from '../records/fieldSchemas';
import { holidaySchema } from './holiday';

export const MAX_CALENDAR_SIZE_BYTES = 1024 * 1024;
const MAX_HOLIDAY_COUNT = 366;

/** A holiday change recounts the leave of everyone who is away on that date. */
const RECOUNT_TIMEOUT_SECONDS = 120;

export const holidayEntrySchema = z.strictObject({
  date: holidaySchema.shape.date,
  name: holidaySchema.shape.name,
});
export type HolidayEntry = z.infer<typeof holidayEntrySchema>;

export const addHolidaysContract = {
  name: 'addHolidays',
  roles: ['hr'] as const,
  input: z.strictObject({
    centerId: idSchema.nullable(),
    holidays: z.array(holidayEntrySchema).min(1).max(MAX_HOLIDAY_COUNT),
    removeShifts: z.boolean(),
  }),
  output: z.object({ addedCount: z.number() }),
  timeoutSeconds: RECOUNT_TIMEOUT_SECONDS,
};

export const renameHolidayContract = {
  name: 'renameHoliday',
  roles: ['hr'] as const,
  input: z.strictObject({ holidayId: idSchema, name: holidaySchema.shape.name }),
  output: z.null(),
};

export const removeHolidayContract = {
  name: 'removeHoliday',
  roles: ['hr'] as const,
  input: z.strictObject({ holidayId: idSchema }),
  output: z.null(),
  timeoutSeconds: RECOUNT_TIMEOUT_SECONDS,
};

export const previewHolidayImportContract = {
  name: 'previewHolidayImport',
  roles: ['hr'] as const,
  input: z.strictObject({
    base64: z.base64().max(4 * Math.ceil(MAX_CALENDAR_SIZE_BYTES / 3)),
    year: yearSchema,
  }),
  output: z.object({ holidays: z.array(holidayEntrySchema), closedMonths: z.array(monthSchema) }),
  maxCallsPerMinute: 20,
};
export type HolidayPreview = z.infer<typeof previewHolidayImportContract.output>;
