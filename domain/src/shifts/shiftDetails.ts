import { z } from 'zod';

import { idSchema, noteSchema, timeOfDaySchema } from '../records/fieldSchemas';
import { toWallClock } from '../time/wallClock';
import type { Violation } from '../violations/violation';
import type { Shift } from './shift';

const MINUTES_PER_DAY = 24 * 60;
const MAX_MINUTES_WITHOUT_BREAK = 6 * 60;
const SUGGESTED_BREAK_MINUTES = 30;

/** A shift without its date and employee. An endTime before startTime is on the next day. */
export const shiftDetailsSchema = z.strictObject({
  centerId: idSchema,
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
  theoreticalMinutes: z.number().int().min(0).max(MINUTES_PER_DAY),
  note: noteSchema,
});
export type ShiftDetails = z.infer<typeof shiftDetailsSchema>;

export type ShiftTimes = Pick<ShiftDetails, 'startTime' | 'endTime'>;

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function endsNextDay({ startTime, endTime }: ShiftTimes): boolean {
  return endTime < startTime;
}

/** The span on the wall clock, which ignores clock changes. */
export function calculateSpanMinutes({ startTime, endTime }: ShiftTimes): number {
  return (toMinuteOfDay(endTime) - toMinuteOfDay(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function suggestBreakMinutes(times: ShiftTimes): number {
  return calculateSpanMinutes(times) > MAX_MINUTES_WITHOUT_BREAK ? SUGGESTED_BREAK_MINUTES : 0;
}

export function getShiftDetails(shift: Shift, timezone: string): ShiftDetails {
  return {
    centerId: shift.centerId,
    startTime: toWallClock(shift.start, timezone).time,
    endTime: toWallClock(shift.end, timezone).time,
    theoreticalMinutes: shift.enteredMinutes ?? shift.theoreticalMinutes,
    note: shift.note,
  };
}

export function findDetailsViolation(details: ShiftDetails): Violation | null {
  const spanMinutes = calculateSpanMinutes(details);
  if (spanMinutes === 0) return { code: 'shift_zero_length', params: {} };
  if (details.theoreticalMinutes < 1 || details.theoreticalMinutes > spanMinutes) {
    return { code: 'shift_theoretical_time', params: { spanMinutes } };
  }
  return null;
}
