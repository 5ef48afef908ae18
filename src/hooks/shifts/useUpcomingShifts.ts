import type { Shift } from '@larkshift/domain/shifts/shift';
import { sortShifts } from '@larkshift/domain/shifts/sortShifts';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { useMemo } from 'react';

import { buildShiftsFromDateQuery } from '@/services/shifts.service';

import type { QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';
import { useToday } from '../time/useCurrentTime';

/** A night shift's clock-in window, and an unsent event, can reach back this far. */
export const PAST_DAY_COUNT = 2;

/** About nine weeks. Each launch reads them all, so this bounds its cost. */
export const MAX_UPCOMING_SHIFT_COUNT = 45;

/** The user's next shifts from PAST_DAY_COUNT days ago, earliest first. Saved for offline use. */
export function useUpcomingShifts(): QueryResult<Shift[]> {
  const { employee } = useSession();
  const { data, ...result } = useLiveQuery({
    ...buildShiftsFromDateQuery(employee, addDaysToDate(useToday(), -PAST_DAY_COUNT)),
    limit: MAX_UPCOMING_SHIFT_COUNT,
    savedAs: 'upcoming',
  });
  return { ...result, data: useMemo(() => data && sortShifts(data), [data]) };
}
