import type { Shift } from '../shifts/shift';
import { type CountedLeave, listDayLeave } from './listDayLeave';

interface ScheduleInput {
  date: string;
  /** Shifts of other dates are ignored. */
  shifts: Pick<Shift, 'date' | 'theoreticalMinutes'>[];
  /** Requests that are not approved leave on `date` are ignored. */
  requests: CountedLeave[];
}

export function calculateScheduledMinutes({ date, shifts, requests }: ScheduleInput): number {
  const theoreticalMinutes = shifts
    .filter((shift) => shift.date === date)
    .reduce((total, shift) => total + shift.theoreticalMinutes, 0);
  const leaveDays = listDayLeave(date, requests).reduce((total, { days }) => total + days, 0);
  return Math.round(theoreticalMinutes * (1 - leaveDays));
}
