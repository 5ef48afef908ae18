import type { WorkDay, WorkSession } from '../clock/workDay';
import { calculateOverlapMs } from '../time/calculateOverlapMs';
import { HOUR_MS } from '../time/durations';
import { getUtcOffsetMinutes } from '../time/wallClock';
import type { MonthContext } from './buildMonthContext';
import { DAY_FLAGS, type DayFlag } from './monthSummary';

const MAX_REGULAR_WORKED_MINUTES = 12 * 60;
const MIN_REST_MS = 11 * HOUR_MS;
const REGULAR_NIGHT_MS = 8 * HOUR_MS;

interface DayFacts {
  workDay: WorkDay | undefined;
  /** The last clock-out of the previous work date with entries. Null when it has none. */
  previousEnd: number | null;
  scheduledMinutes: number;
  haveShiftsEnded: boolean;
  hasPendingCorrection: boolean;
}

/** Converts instants only for a day that touches a night which is not 8 h long. */
function spansClockChange(sessions: WorkSession[], context: MonthContext): boolean {
  const start = sessions[0]?.start;
  const end = sessions.at(-1)?.end;
  if (!start || !end) return false;
  const touchesIrregularNight = context.nightWindows.some(
    (night) =>
      night.end - night.start !== REGULAR_NIGHT_MS && calculateOverlapMs(night, { start, end }) > 0,
  );
  return (
    touchesIrregularNight &&
    getUtcOffsetMinutes(start, context.timezone) !== getUtcOffsetMinutes(end, context.timezone)
  );
}

export function listDayFlags(context: MonthContext, facts: DayFacts): DayFlag[] {
  const { workDay, previousEnd } = facts;
  const sessions = workDay?.sessions ?? [];
  const [firstSession] = sessions;
  const storedFlags: DayFlag[] = workDay?.flags ?? [];
  const derivedFlags: Partial<Record<DayFlag, boolean>> = {
    missing_clock_out: sessions.some(
      ({ end, expiresAt }) => end === null && context.now >= expiresAt,
    ),
    pending_correction: facts.hasPendingCorrection,
    no_entries: !firstSession && facts.scheduledMinutes > 0 && facts.haveShiftsEnded,
    long_day: (workDay?.workedMinutes ?? 0) > MAX_REGULAR_WORKED_MINUTES,
    short_rest:
      firstSession && previousEnd !== null && firstSession.start - previousEnd < MIN_REST_MS,
    clocks_changed: spansClockChange(sessions, context),
  };
  return DAY_FLAGS.filter((flag) => derivedFlags[flag] || storedFlags.includes(flag));
}
