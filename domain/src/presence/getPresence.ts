import { type ClockState, getClockStatus } from '../clock/clockState';
import type { EmployeeRequest } from '../requests/employeeRequest';
import { findLeaveOnDate } from '../shifts/findLeaveOnDate';
import type { ShiftSummary } from '../shifts/shift';
import { sortShifts } from '../shifts/sortShifts';
import type { Presence } from './presence';

interface PresenceInput {
  clockState: ClockState | null;
  /** At least the employee's shifts and leave of yesterday and today. */
  shifts: ShiftSummary[];
  requests: EmployeeRequest[];
  now: number;
  today: string;
}

/** An open session takes precedence over leave, and leave over a shift. */
export function getPresence({ clockState, shifts, requests, now, today }: PresenceInput): Presence {
  const status = getClockStatus(clockState, now);
  const session = clockState?.openSession;
  if (session && status !== 'off') {
    return { status, clockInAt: session.start, centerId: session.centerId };
  }

  // An event after a shift's start shows that the employee came in and left early.
  const lastEventAt = clockState?.lastEventAt ?? 0;
  const dueShift = sortShifts(shifts).find(
    (shift) => shift.date <= today && now < shift.end && lastEventAt < shift.start,
  );

  // After midnight, a night shift is excused by the leave of the date on which it started.
  for (const date of [dueShift?.date ?? today, today]) {
    const leave = findLeaveOnDate(requests, date);
    if (leave?.status === 'approved') return { status: 'on_leave', leave };
  }

  if (dueShift) {
    return { status: dueShift.start <= now ? 'not_in' : 'starts_later', shift: dueShift };
  }
  return { status: clockState?.lastWorkDate === today ? 'clocked_out' : 'off' };
}
