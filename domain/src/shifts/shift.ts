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
  note: noteSchema,
  /** Shared by the shifts of one weekly repeat. */
  seriesId: idSchema.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;
