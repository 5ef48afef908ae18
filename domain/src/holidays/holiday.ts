import type { z } from 'zod';

import { companyRecordSchema, dateSchema, idSchema, nameSchema } from '../records/fieldSchemas';

export const holidaySchema = companyRecordSchema.extend({
  /** Null for a holiday of the whole company. */
  centerId: idSchema.nullable(),
  date: dateSchema,
  name: nameSchema,
});
export type Holiday = z.infer<typeof holidaySchema>;

/** Returns the holidays of the whole company and of the given center. */
export function filterHolidaysByCenter(holidays: Holiday[], centerId: string | null): Holiday[] {
  return holidays.filter((holiday) => holiday.centerId === null || holiday.centerId === centerId);
}
