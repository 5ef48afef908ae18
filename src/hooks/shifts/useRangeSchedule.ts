import type { Employee } from '@larkshift/domain/employees/employee';
import { buildScheduleDay, type ScheduleDay } from '@larkshift/domain/shifts/scheduleDay';
import { type DateRange, listDates } from '@larkshift/domain/time/calendarDates';

import { mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useSession } from '../session/useSession';
import { useToday } from '../time/useCurrentTime';
import { useScheduleRecords } from './useScheduleRecords';
import { useShifts } from './useShifts';
import { MAX_UPCOMING_SHIFT_COUNT, useUpcomingShifts } from './useUpcomingShifts';

/**
 * Each day of `range`. The user's saved upcoming shifts stand in for a future range that they
 * cover, so a month that was never opened also shows offline.
 */
export function useRangeSchedule(employee: Employee, range: DateRange): QueryResult<ScheduleDay[]> {
  const isOwn = useSession().employee.id === employee.id;
  const today = useToday();
  const rangeShifts = useShifts(employee, range);
  const upcomingShifts = useUpcomingShifts();

  const lastLoadedShift = upcomingShifts.data?.[MAX_UPCOMING_SHIFT_COUNT - 1];
  const isCovered =
    isOwn && range.startDate >= today && (!lastLoadedShift || range.endDate < lastLoadedShift.date);
  const shifts = isCovered ? upcomingShifts : rangeShifts;

  return mapQueryResult(useScheduleRecords(employee, shifts, range.startDate), (records) =>
    listDates(range).map((date) => buildScheduleDay(date, records)),
  );
}
