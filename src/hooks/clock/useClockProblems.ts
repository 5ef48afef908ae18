import { type ClockProblem, listClockProblems } from '@larkshift/domain/clock/listClockProblems';
import { DAY_MS } from '@larkshift/domain/time/durations';

import {
  buildPendingCorrectionsQuery,
  buildRecentRejectionsQuery,
  buildUnclosedWorkDaysQuery,
} from '@/services/clock.service';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';
import type { ClockDay } from './useClockDay';
import { useClockQueue } from './useClockQueue';

/** Long enough for payroll to close the month. After that the flag remains in History. */
const REJECTION_DISPLAY_MS = 62 * DAY_MS;

export interface OwnClockProblem extends ClockProblem {
  hasPendingCorrection: boolean;
}

export function useClockProblems({ recentEvents, now }: ClockDay): OwnClockProblem[] {
  const { employee } = useSession();
  // Rounded to the day, so that the listener is not restarted each minute.
  const minReceivedAt = now - (now % DAY_MS) - REJECTION_DISPLAY_MS;
  const rejections = useLiveQuery(buildRecentRejectionsQuery(employee, minReceivedAt)).data ?? [];
  const workDays = useLiveQuery(buildUnclosedWorkDaysQuery(employee)).data ?? [];
  const corrections = useLiveQuery(buildPendingCorrectionsQuery(employee)).data ?? [];
  const answeredRejections = useClockQueue((queue) => queue.results)
    .flatMap((result) => (result.status === 'rejected' && result.isRetained ? result.event : []))
    .filter((event) => event.receivedAt >= minReceivedAt);

  const rejectedEvents = [...answeredRejections, ...rejections];
  return listClockProblems({ workDays, rejectedEvents, events: recentEvents, now }).map(
    (problem) => ({
      ...problem,
      hasPendingCorrection: corrections.some(({ startDate }) => startDate === problem.date),
    }),
  );
}
