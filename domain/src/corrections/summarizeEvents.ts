import { calculateWorkedTime } from '../clock/calculateWorkedTime';
import { sortClockEvents, type TimedEvent } from '../clock/workSessions';
import { roundToMinutes } from '../time/durations';

export interface EventSummary {
  start: number | null;
  end: number | null;
  workedMinutes: number;
  breakMinutes: number;
}

/** Summarizes one version of a day. An interval that no event ends counts nothing. */
export function summarizeEvents(events: TimedEvent[]): EventSummary {
  const sortedEvents = sortClockEvents(events);
  const lastEvent = sortedEvents.at(-1);
  const { workedMs, breakMs } = calculateWorkedTime({ events, now: lastEvent?.at ?? 0 });
  return {
    start: sortedEvents[0]?.at ?? null,
    end: lastEvent?.type === 'out' ? lastEvent.at : null,
    workedMinutes: roundToMinutes(workedMs),
    breakMinutes: roundToMinutes(breakMs),
  };
}
