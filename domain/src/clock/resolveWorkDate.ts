import type { Shift } from '../shifts/shift';
import { HOUR_MS } from '../time/durations';
import { getLocalDate } from '../time/wallClock';

export const SHIFT_WINDOW_BEFORE_MS = 2 * HOUR_MS;
export const SHIFT_WINDOW_AFTER_MS = 4 * HOUR_MS;

type ShiftTimes = Pick<Shift, 'id' | 'start' | 'end'>;

/** Where windows overlap, prefers a shift that has not ended, then the nearest start. */
export function findShiftAt<Item extends ShiftTimes>(at: number, shifts: Item[]): Item | null {
  const [shift] = shifts
    .filter(
      ({ start, end }) => start - SHIFT_WINDOW_BEFORE_MS <= at && at <= end + SHIFT_WINDOW_AFTER_MS,
    )
    .sort(
      (first, second) =>
        Number(first.end <= at) - Number(second.end <= at) ||
        Math.abs(first.start - at) - Math.abs(second.start - at) ||
        first.start - second.start,
    );
  return shift ?? null;
}

/** Returns the date that a session which starts at `at` belongs to. */
export function resolveWorkDate({
  at,
  shifts,
  timezone,
}: {
  at: number;
  shifts: ShiftTimes[];
  timezone: string;
}): { date: string; shiftId: string | null } {
  const shift = findShiftAt(at, shifts);
  return { date: getLocalDate(shift?.start ?? at, timezone), shiftId: shift?.id ?? null };
}

const MAX_SESSION_MS = 16 * HOUR_MS;

/** Returns the instant at which a session without a clock-out stops counting. */
export function calculateSessionExpiry(start: number, shift: Pick<Shift, 'end'> | null): number {
  return Math.max(start + MAX_SESSION_MS, shift ? shift.end + SHIFT_WINDOW_AFTER_MS : 0);
}
