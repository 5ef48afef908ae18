import { type ClockStatus, getClockStatus } from '@larkshift/domain/clock/clockState';

import { useNow } from '../time/useCurrentTime';
import { useOwnClockEvents } from './useOwnClockEvents';

/** Includes the taps that are still queued. */
export function useOwnClockStatus(): ClockStatus {
  return getClockStatus(useOwnClockEvents().state, useNow());
}
