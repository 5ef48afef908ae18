import { z } from 'zod';

import type { WorkDay } from '../clock/workDay';
import { dateSchema, idSchema } from '../records/fieldSchemas';
import type { EmployeeRequest } from '../requests/employeeRequest';
import { getMonthRange, isDateInRange } from '../time/calendarDates';

/** Something that has to be settled before its month can be closed. */
export const closeBlockerSchema = z.object({
  type: z.enum(['missing_clock_out', 'open_session', 'pending_correction', 'pending_leave']),
  employeeId: idSchema,
  date: dateSchema,
  requestId: idSchema.nullable(),
});
export type CloseBlocker = z.infer<typeof closeBlockerSchema>;

interface BlockerSources {
  month: string;
  now: number;
  workDays: Pick<WorkDay, 'employeeId' | 'date' | 'sessions'>[];
  requests: Pick<
    EmployeeRequest,
    'id' | 'employeeId' | 'category' | 'status' | 'verified' | 'startDate' | 'endDate'
  >[];
}

/** In date order. A pending correction stands in for the unclosed session that it would fix. */
export function findCloseBlockers({
  month,
  now,
  workDays,
  requests,
}: BlockerSources): CloseBlocker[] {
  const range = getMonthRange(month);
  const requestBlockers = requests
    .filter(({ status, verified }) => status === 'pending' && verified)
    .filter(({ category }) => category !== 'documentation')
    .filter(({ startDate, endDate }) => startDate <= range.endDate && endDate >= range.startDate)
    .map(({ id, employeeId, category, startDate }): CloseBlocker => ({
      type: category === 'correction' ? 'pending_correction' : 'pending_leave',
      employeeId,
      date: startDate < range.startDate ? range.startDate : startDate,
      requestId: id,
    }));

  const sessionBlockers = workDays.flatMap(({ employeeId, date, sessions }): CloseBlocker[] => {
    const session = sessions.find(({ end }) => end === null);
    if (!session || !isDateInRange(date, range)) return [];
    const hasPendingCorrection = requestBlockers.some(
      (blocker) =>
        blocker.type === 'pending_correction' &&
        blocker.employeeId === employeeId &&
        blocker.date === date,
    );
    const type = now >= session.expiresAt ? 'missing_clock_out' : 'open_session';
    return hasPendingCorrection ? [] : [{ type, employeeId, date, requestId: null }];
  });

  return [...sessionBlockers, ...requestBlockers].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
}
