import { sortClockEvents } from '@larkshift/domain/clock/workSessions';
import type { CorrectionFormValues } from '@larkshift/domain/corrections/correctionFormSchema';
import {
  type CorrectionTimes,
  resolveCorrectionTimes,
  toCorrectionTimes,
} from '@larkshift/domain/corrections/correctionTimes';
import { findDayViolation } from '@larkshift/domain/corrections/findDayViolation';
import { findTimeViolation } from '@larkshift/domain/corrections/findTimeViolation';
import { listCorrectionEvents } from '@larkshift/domain/corrections/listCorrectionEvents';
import { suggestCorrection } from '@larkshift/domain/corrections/suggestCorrection';
import { summarizeEvents } from '@larkshift/domain/corrections/summarizeEvents';
import type { Correction } from '@larkshift/domain/requests/employeeRequest';
import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import type { Violation } from '@larkshift/domain/violations/violation';

import type { CorrectionDay } from './useCorrectionDay';

export interface CorrectionEvaluation {
  times: CorrectionTimes;
  /** Null for a day that was not worked, and for a time that does not exist. */
  correction: Correction | null;
  /** The time that the day counts once `correction` is approved. */
  workedMinutes: number;
  violation: Violation | null;
}

function findDateViolation(date: string, day: CorrectionDay): Violation | null {
  if (day.isMonthClosed) return { code: 'month_closed', params: { month: getDateMonth(date) } };
  return day.unsentEvents.length > 0 ? { code: 'correction_unsent_events', params: {} } : null;
}

/** Applies the server's rules to the form, so that a broken one is explained before sending. */
export function evaluateCorrection(
  { date, didNotWork, editedTimes }: Omit<CorrectionFormValues, 'note'>,
  day: CorrectionDay,
  { timezone, now }: { timezone: string; now: number },
): CorrectionEvaluation {
  const workDate = { date, timezone };
  const events = sortClockEvents([...day.countedEvents, ...day.rejectedEvents]);
  const times =
    editedTimes ??
    toCorrectionTimes(suggestCorrection({ ...workDate, events, shifts: day.shifts }), workDate);
  const { correction, violation: skippedTimeViolation } = didNotWork
    ? { correction: null, violation: null }
    : resolveCorrectionTimes(times, workDate);

  const violation =
    findDateViolation(date, day) ??
    skippedTimeViolation ??
    findDayViolation({
      date,
      correction,
      workDays: day.workDays,
      hasOtherPendingCorrection: day.hasPendingCorrection,
      sentAt: now,
      now,
    }) ??
    (correction && findTimeViolation({ ...workDate, correction, sentAt: now }));
  const { workedMinutes } = summarizeEvents(correction ? listCorrectionEvents(correction) : []);
  return { times, correction, workedMinutes, violation };
}
