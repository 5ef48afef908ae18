import { z } from 'zod';

import {
  dateSchema,
  employeeRecordSchema,
  idSchema,
  instantSchema,
  noteSchema,
} from '../records/fieldSchemas';

export const shiftSchema = employeeRecordSchema.extend({
  centerId: idSchema,
  /** The date of `start` in the company's timezone. */
  date: dateSchema,
  start: instantSchema,
  end: instantSchema,
  theoreticalMinutes: z.number().int().min(0),
  /** Present only when a clock change clamps theoreticalMinutes below the value that was entered. */
  enteredMinutes: z.number().int().min(0).optional(),
  note: noteSchema,
  /** Shared by the shifts of one weekly repeat. */
  seriesId: idSchema.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

/** The fields that clocking and presence depend on. */
export const shiftSummarySchema = shiftSchema.pick({
  id: true,
  centerId: true,
  date: true,
  start: true,
  end: true,
});
export type ShiftSummary = z.infer<typeof shiftSummarySchema>;
