import { endsNextDay, type ShiftTimes } from './shiftDetails';

const NIGHT_START_TIME = '22:00';
const EARLIEST_DAY_START_TIME = '04:00';

/** Selects a shift's appearance only. Night hours for pay are counted from the clock events. */
export function isNightShift(times: ShiftTimes): boolean {
  const { startTime, endTime } = times;
  if (startTime >= NIGHT_START_TIME || startTime < EARLIEST_DAY_START_TIME) return true;
  return endsNextDay(times) && endTime !== '00:00';
}
