import type { Shift } from '../shifts/shift';
import { HOUR_MS } from '../time/durations';
import { type ClockState, getClockStatus } from './clockState';
import { resolveWorkDate } from './resolveWorkDate';

/** Keeps the total of a session that crossed midnight on screen after its clock-out. */
const FINISHED_DAY_DISPLAY_MS = HOUR_MS;

/** Returns the work date that the Clock tab shows as today. */
export function resolveDisplayedDate({
  state,
  shifts,
  timezone,
  now,
}: {
  state: ClockState | null;
  shifts: Pick<Shift, 'id' | 'start' | 'end'>[];
  timezone: string;
  now: number;
}): string {
  const isRecent = state && now - state.lastEventAt < FINISHED_DAY_DISPLAY_MS;
  if (state && (isRecent || getClockStatus(state, now) !== 'off')) return state.lastWorkDate;
  return resolveWorkDate({ at: now, shifts, timezone }).date;
}
