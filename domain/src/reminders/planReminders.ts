import { z } from 'zod';

import type { EmployeeRequest } from '../requests/employeeRequest';
import type { Shift } from '../shifts/shift';
import { MINUTE_MS } from '../time/durations';

export const REMINDER_TYPES = ['shift_start', 'shift_end'] as const;

/** Before the start of a shift, and after its end. */
export const REMINDER_OFFSET_MINUTES = { shift_start: 15, shift_end: 10 };

/** iOS drops the scheduled notifications beyond this number. */
const MAX_REMINDER_COUNT = 64;

export const reminderSettingsSchema = z.record(z.enum(REMINDER_TYPES), z.boolean());
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

type PlannedShift = Pick<Shift, 'id' | 'date' | 'start' | 'end'>;

export interface Reminder {
  type: (typeof REMINDER_TYPES)[number];
  shift: PlannedShift;
  at: number;
}

interface ReminderInput {
  shifts: PlannedShift[];
  leave: Pick<EmployeeRequest, 'status' | 'halfDay' | 'countedDates'>[];
  openSession: { start: number; expiresAt: number } | null;
  settings: ReminderSettings;
  /** Server time. */
  now: number;
  /** Server time minus the phone's time. */
  serverOffsetMs: number;
}

/** A half day keeps its reminder, because the employee still works the other half. */
function selectWorkedShifts({ shifts, leave }: ReminderInput): PlannedShift[] {
  const leaveDates = new Set(
    leave
      .filter(({ status, halfDay }) => status === 'approved' && !halfDay)
      .flatMap(({ countedDates }) => countedDates),
  );
  return shifts.filter(({ date }) => !leaveDates.has(date));
}

function planStartReminders(input: ReminderInput): Reminder[] {
  const sessionExpiresAt = input.openSession?.expiresAt ?? 0;
  return selectWorkedShifts(input)
    .map((shift): Reminder => {
      const at = shift.start - REMINDER_OFFSET_MINUTES.shift_start * MINUTE_MS;
      return { type: 'shift_start', shift, at };
    })
    .filter(({ at }) => at >= sessionExpiresAt);
}

function planEndReminders({ shifts, openSession }: ReminderInput): Reminder[] {
  if (!openSession) return [];
  const isDuringShift = (at: number): boolean =>
    shifts.some(({ start, end }) => start <= at && at < end);
  return shifts
    .filter(({ end }) => end > openSession.start)
    .map((shift): Reminder => {
      const at = shift.end + REMINDER_OFFSET_MINUTES.shift_end * MINUTE_MS;
      return { type: 'shift_end', shift, at };
    })
    .filter(({ at }) => at < openSession.expiresAt && !isDuringShift(at));
}

/**
 * Returns the reminders that are due if the employee does not clock again, earliest first, with
 * `at` by the phone's clock. Plan again after each clock event.
 */
export function planReminders(input: ReminderInput): Reminder[] {
  const { settings, now, serverOffsetMs } = input;
  return [...planStartReminders(input), ...planEndReminders(input)]
    .filter(({ type, at }) => settings[type] && at > now)
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_REMINDER_COUNT)
    .map((reminder) => ({ ...reminder, at: reminder.at - serverOffsetMs }));
}
