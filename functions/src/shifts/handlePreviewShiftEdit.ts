import type { EmployeePreview, ShiftEdit } from '@larkshift/domain/shifts/contracts';

import type { CallerContext } from '../core/context';
import { planShiftEdit } from './planShiftEdit';

export async function handlePreviewShiftEdit(
  context: CallerContext,
  edit: ShiftEdit,
): Promise<EmployeePreview> {
  const { employee, changedShifts, clashes } = await context.db.runTransaction(
    (transaction) => planShiftEdit(context, transaction, edit),
    { readOnly: true },
  );
  return {
    employeeId: employee.id,
    fullName: employee.fullName,
    shiftCount: changedShifts.length,
    clashes,
  };
}
