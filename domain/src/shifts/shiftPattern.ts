import { z } from 'zod';

import { dateSchema, weekdaySchema } from '../records/fieldSchemas';
import { addDaysToDate, getDateYear, getWeekday, listDates } from '../time/calendarDates';
import type { Violation } from '../violations/violation';
import { findDetailsViolation, shiftDetailsSchema } from './shiftDetails';
import { findNonexistentTime } from './shiftSlot';

/** Reaches the same date of the next year across a leap day too. */
const MAX_REPEAT_DAY_COUNT = 366;

/** Leaves room for a week's copy and a next-day end within the range of instantSchema. */
export const planDateSchema = dateSchema.refine((date) => getDateYear(date) < 2099);

/** One shift on startDate or, with `repeat`, one on each chosen weekday from startDate. */
export const shiftPatternSchema = z.strictObject({
  type: z.literal('pattern'),
  startDate: planDateSchema,
  details: shiftDetailsSchema,
  repeat: z
    .strictObject({ weekdays: z.array(weekdaySchema).max(7), endDate: planDateSchema })
    .nullable(),
});
export type ShiftPattern = z.infer<typeof shiftPatternSchema>;

export function listPatternDates({ startDate, repeat }: ShiftPattern): string[] {
  if (!repeat) return [startDate];
  return listDates({ startDate, endDate: repeat.endDate }).filter((date) =>
    repeat.weekdays.includes(getWeekday(date)),
  );
}

export function findPatternViolation(pattern: ShiftPattern, timezone: string): Violation | null {
  const detailsViolation = findDetailsViolation(pattern.details);
  if (detailsViolation) return detailsViolation;

  const maxEndDate = addDaysToDate(pattern.startDate, MAX_REPEAT_DAY_COUNT);
  if (pattern.repeat && pattern.repeat.endDate > maxEndDate) {
    const params = { date: maxEndDate, year: getDateYear(maxEndDate) };
    return { code: 'shift_repeat_too_long', params };
  }
  const [firstDate] = listPatternDates(pattern);
  if (!firstDate) return { code: 'shift_repeat_empty', params: {} };
  return findNonexistentTime(firstDate, pattern.details, timezone);
}
