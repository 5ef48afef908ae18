import type { TimedEvent } from '../clock/workSessions';
import type { Correction } from '../requests/employeeRequest';

/** Returns the clock events that a correction stands for, in time order. */
export function listCorrectionEvents({ start, end, breaks }: Correction): TimedEvent[] {
  const breakEvents = [...breaks]
    .sort((first, second) => first.start - second.start)
    .flatMap((interval): TimedEvent[] => [
      { type: 'break_start', at: interval.start },
      { type: 'break_end', at: interval.end },
    ]);
  return [{ type: 'in', at: start }, ...breakEvents, { type: 'out', at: end }];
}
