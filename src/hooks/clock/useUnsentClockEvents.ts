import type { ClockEvent } from '@larkshift/domain/clock/clockEvent';

import { useOwnClockEvents } from './useOwnClockEvents';

/** The user's taps that the server has not confirmed, as the events that they should become. */
export function useUnsentClockEvents(): ClockEvent[] {
  return useOwnClockEvents().unsentEvents;
}
