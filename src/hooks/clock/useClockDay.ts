import type { ClockEvent } from '@larkshift/domain/clock/clockEvent';
import {
  type ClockState,
  type ClockStatus,
  getClockStatus,
} from '@larkshift/domain/clock/clockState';
import type { ClockSettings } from '@larkshift/domain/clock/planClockIn';
import { resolveDisplayedDate } from '@larkshift/domain/clock/resolveDisplayedDate';
import { calculateScheduledMinutes } from '@larkshift/domain/history/calculateScheduledMinutes';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { MINUTE_MS, SECOND_MS } from '@larkshift/domain/time/durations';
import { useEffect, useState } from 'react';

import { useActivities, useCenters } from '../company/useCompanyRecords';
import { combineQueryResults } from '../queries/queryResult';
import { useLeaveRequests } from '../requests/useLeaveRequests';
import { useSession } from '../session/useSession';
import { useUpcomingShifts } from '../shifts/useUpcomingShifts';
import { useClockQueue } from './useClockQueue';
import { useLiveValue } from './useLiveValue';
import { useOwnClockEvents } from './useOwnClockEvents';

/** With no saved copy, the tab waits this long for the server before it lets the user clock. */
const FIRST_LOAD_TIMEOUT_MS = 4 * SECOND_MS;

export interface ClockDay {
  isLoading: boolean;
  /** "unknown" when neither the server nor this phone has supplied any entry. */
  status: ClockStatus | 'unknown';
  /** Server time, rounded down to the minute. */
  now: number;
  date: string;
  /** These three are for `date` only. */
  events: ClockEvent[];
  shifts: Shift[];
  scheduledMinutes: number;
  hasLoadedShifts: boolean;
  recentEvents: ClockEvent[];
  unsentEvents: ClockEvent[];
  state: ClockState | null;
  /** A list that has not loaded is empty. The server judges each tap on its own records. */
  settings: ClockSettings;
  hasLoadFailed: boolean;
  retry: () => void;
}

function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}

export function useClockDay(): ClockDay {
  const { employee, company } = useSession();
  const { events, unsentEvents, state, confirmedQuery } = useOwnClockEvents();
  const queries = {
    events: confirmedQuery,
    shifts: useUpcomingShifts(),
    centers: useCenters(),
    activities: useActivities(),
  };
  const { status: queryStatus, retry } = combineQueryResults(queries);
  const isQueueRestored = useClockQueue((queue) => queue.isRestored);
  const hasTimedOut = useHasElapsed(FIRST_LOAD_TIMEOUT_MS);

  const now = useLiveValue((time) => time - (time % MINUTE_MS));
  const shifts = queries.shifts.data ?? [];
  const date = resolveDisplayedDate({ state, shifts, timezone: company.timezone, now });
  const requests = useLeaveRequests(employee, { startDate: date, endDate: date }).data ?? [];
  const isUnknown = confirmedQuery.data === undefined && events.length === 0;

  return {
    isLoading: !isQueueRestored || (queryStatus === 'loading' && !hasTimedOut),
    status: isUnknown ? 'unknown' : getClockStatus(state, now),
    now,
    date,
    events: events.filter((event) => event.workDate === date),
    shifts: shifts.filter((shift) => shift.date === date),
    scheduledMinutes: calculateScheduledMinutes({ date, shifts, requests }),
    hasLoadedShifts: queries.shifts.data !== undefined,
    recentEvents: events,
    unsentEvents,
    state,
    settings: {
      company,
      employee,
      shifts,
      centers: queries.centers.data ?? [],
      activities: queries.activities.data ?? [],
    },
    hasLoadFailed: queryStatus === 'error',
    retry,
  };
}
