import type { ClockEvent } from '@larkshift/domain/clock/clockEvent';
import { mergeClockEvents, type MergedClockEvents } from '@larkshift/domain/clock/mergeClockEvents';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { useMemo } from 'react';

import { buildRecentClockEventsQuery } from '@/services/clock.service';

import type { QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';
import { useToday } from '../time/useCurrentTime';
import { useClockQueue } from './useClockQueue';

/** A session that is still open can have started this many dates ago. */
const PAST_DAY_COUNT = 2;

interface OwnClockEvents extends MergedClockEvents {
  confirmedQuery: QueryResult<ClockEvent[]>;
}

/** Needs no network: without the confirmed events it gives what this phone has recorded. */
export function useOwnClockEvents(): OwnClockEvents {
  const { employee, serverOffsetMs } = useSession();
  const startDate = addDaysToDate(useToday(), -PAST_DAY_COUNT);
  const confirmedQuery = useLiveQuery(buildRecentClockEventsQuery(employee, startDate));
  const queuedTaps = useClockQueue((state) => state.queuedTaps);
  const results = useClockQueue((state) => state.results);

  const mergedEvents = useMemo(() => {
    const answeredEvents = results
      .flatMap((result) => (result.status === 'stored' ? result.event : []))
      .filter((event) => event.workDate >= startDate);
    const confirmedEvents = [...answeredEvents, ...(confirmedQuery.data ?? [])];
    return mergeClockEvents({ employee, confirmedEvents, queuedTaps, serverOffsetMs });
  }, [employee, serverOffsetMs, startDate, confirmedQuery.data, queuedTaps, results]);

  return { ...mergedEvents, confirmedQuery };
}
