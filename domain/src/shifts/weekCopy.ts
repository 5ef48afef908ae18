import { z } from 'zod';

import { addDaysToDate, countDaysBetween, type DateRange } from '../time/calendarDates';
import type { Violation } from '../violations/violation';
import type { Shift } from './shift';
import { getShiftDetails } from './shiftDetails';
import { planDateSchema } from './shiftPattern';
import { buildShiftSlot, type ShiftSlot } from './shiftSlot';

/** Each date is the first of seven days, since the first weekday differs between phones. */
export const weekCopySchema = z.strictObject({
  type: z.literal('copy'),
  sourceDate: planDateSchema,
  targetDate: planDateSchema,
});
export type WeekCopy = z.infer<typeof weekCopySchema>;

export function getSevenDayRange(startDate: string): DateRange {
  return { startDate, endDate: addDaysToDate(startDate, 6) };
}

export function findCopyViolation({ sourceDate, targetDate }: WeekCopy): Violation | null {
  const isSameWeek = Math.abs(countDaysBetween(sourceDate, targetDate)) < 7;
  return isSameWeek ? { code: 'shift_copy_same_week', params: {} } : null;
}

export function copyShiftSlots(copy: WeekCopy, shifts: Shift[], timezone: string): ShiftSlot[] {
  const dayCount = countDaysBetween(copy.sourceDate, copy.targetDate);
  return shifts.map((shift) =>
    buildShiftSlot(addDaysToDate(shift.date, dayCount), getShiftDetails(shift, timezone), timezone),
  );
}
