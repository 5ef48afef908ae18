import type { ClockEvent, RejectedClockEvent } from '@larkshift/domain/clock/clockEvent';
import { sortClockEvents } from '@larkshift/domain/clock/workSessions';
import type { Employee } from '@larkshift/domain/employees/employee';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { getDateMonth, getMonthRange } from '@larkshift/domain/time/calendarDates';

import { buildDayEventsQuery } from '@/services/history.service';

import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useShifts } from '../shifts/useShifts';
import { useEmployeeUnsentEvents } from './useEmployeeUnsentEvents';

/** Each list is in time order. */
export interface DayEntries {
  countedEvents: ClockEvent[];
  /** Rejected, and not yet settled by a correction. */
  rejectedEvents: RejectedClockEvent[];
  supersededEvents: (ClockEvent | RejectedClockEvent)[];
  /** Still in this phone's queue. */
  unsentEvents: ClockEvent[];
  shifts: Shift[];
}

function isSuperseded(event: ClockEvent | RejectedClockEvent): boolean {
  return event.supersededBy !== null;
}

export function useDayEntries(employee: Employee, date: string): QueryResult<DayEntries> {
  const queuedEvents = useEmployeeUnsentEvents(employee).filter((event) => event.workDate === date);
  const result = combineQueryResults({
    events: useLiveQuery(buildDayEventsQuery('clockEvents', employee, date)),
    rejectedEvents: useLiveQuery(buildDayEventsQuery('rejectedClockEvents', employee, date)),
    // The whole month shares its listener and its saved copy with History.
    shifts: useShifts(employee, getMonthRange(getDateMonth(date))),
  });
  return mapQueryResult(result, ({ events, rejectedEvents, shifts }) => ({
    countedEvents: sortClockEvents(events.filter((event) => !isSuperseded(event))),
    rejectedEvents: sortClockEvents(rejectedEvents.filter((event) => !isSuperseded(event))),
    supersededEvents: sortClockEvents([...events, ...rejectedEvents].filter(isSuperseded)),
    // The listener can deliver an event before the reply that removes it from the queue.
    unsentEvents: queuedEvents.filter(
      ({ id }) => ![...events, ...rejectedEvents].some((event) => event.id === id),
    ),
    shifts: shifts.filter((shift) => shift.date === date),
  }));
}
