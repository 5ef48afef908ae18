import type { ShiftCount, ShiftEdit } from '@larkshift/domain/shifts/contracts';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { notifyShiftChange } from './notifyShiftChange';
import { planShiftEdit } from './planShiftEdit';

export function handleEditShifts(context: CallerContext, edit: ShiftEdit): Promise<ShiftCount> {
  return context.db.runTransaction(async (transaction) => {
    const { employee, changedShifts, before, after } = await planShiftEdit(
      context,
      transaction,
      edit,
    );
    if (changedShifts.length === 0) return { shiftCount: 0 };

    const collection = getCollection(context.db, 'shifts');
    for (const shift of changedShifts) transaction.set(collection.doc(shift.id), shift);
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
