import type { ShiftCount, ShiftEdit } from '@larkshift/domain/shifts/contracts';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallerContext } from '../core/context';
import { notifyShiftChange } from './notifyShiftChange';
import { planShiftEdit } from './planShiftEdit';
import { writeShiftChange } from './writeShiftChange';

export function handleEditShifts(context: CallerContext, edit: ShiftEdit): Promise<ShiftCount> {
  return context.db.runTransaction(async (transaction) => {
    const { employee, replacedShifts, changedShifts, before, after } = await planShiftEdit(
      context,
      transaction,
      edit,
    );
    if (changedShifts.length === 0) return { shiftCount: 0 };

    writeShiftChange(context, transaction, { before: replacedShifts, after: changedShifts });
    notifyShiftChange(context, transaction, {
      changeId: edit.changeId,
      change: 'edited',
      shifts: changedShifts,
    });
    appendAuditEntry(context, transaction, {
      action: 'shifts_edited',
      subjectName: employee.fullName,
      before,
      after,
    });
    return { shiftCount: changedShifts.length };
  });
}
