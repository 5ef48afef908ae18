import type { NotificationContent } from '@larkshift/domain/notifications/notification';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { sortShifts } from '@larkshift/domain/shifts/sortShifts';

import type { RecordWriter } from '../core/collections';
import type { ServerContext } from '../core/context';

interface ShiftChange {
  changeId: string;
  change: Extract<NotificationContent, { type: 'shifts_changed' }>['change'];
  /** The affected shifts of one employee. */
  shifts: Shift[];
}

/** Sends one notification, however many shifts the change affects. */
export function notifyShiftChange(
  { pushSender, now }: ServerContext,
  writer: RecordWriter,
  { changeId, change, shifts }: ShiftChange,
): void {
  const [firstShift] = sortShifts(shifts);
  if (!firstShift) return;
  const { companyId, employeeId, date } = firstShift;
  pushSender.send(writer, {
    id: `shifts_${changeId}_${employeeId}`,
    companyId,
    employeeId,
    content: { type: 'shifts_changed', change, startDate: date },
    createdAt: now,
  });
}
