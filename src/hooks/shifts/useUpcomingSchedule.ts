import { listUpcomingDays, type ScheduleDay } from '@larkshift/domain/shifts/scheduleDay';
import { sortShifts } from '@larkshift/domain/shifts/sortShifts';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';

import { buildShiftsFromDateQuery } from '@/services/shifts.service';

import { mapQueryResult } from '../queries/queryResult';
import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { useSession } from '../session/useSession';
import { useNow, useToday } from '../time/useCurrentTime';
import { useScheduleRecords } from './useScheduleRecords';
import { MAX_UPCOMING_SHIFT_COUNT, PAST_DAY_COUNT, useUpcomingShifts } from './useUpcomingShifts';

/** The user's days from today onward. The first page is the saved one, so it shows offline. */
export function useUpcomingSchedule(): PagedQueryResult<ScheduleDay> {
  const { employee } = useSession();
  const now = useNow();
  const today = useToday();
  const savedShifts = useUpcomingShifts();
  const { hasMore, loadMore, ...pagedShifts } = usePagedQuery(
    buildShiftsFromDateQuery(employee, addDaysToDate(today, -PAST_DAY_COUNT)),
    MAX_UPCOMING_SHIFT_COUNT,
  );
  const hasLaterPages = (pagedShifts.data?.length ?? 0) > MAX_UPCOMING_SHIFT_COUNT;
  const shifts = hasLaterPages ? mapQueryResult(pagedShifts, sortShifts) : savedShifts;

  const result = mapQueryResult(useScheduleRecords(employee, shifts, today), (records) =>
    listUpcomingDays(records, { now, today }),
  );
  return { ...result, hasMore, loadMore };
}
