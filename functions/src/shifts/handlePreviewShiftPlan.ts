import type { EmployeePreview, ShiftPlan } from '@larkshift/domain/shifts/contracts';

import type { CallerContext } from '../core/context';
import { planEmployeeShifts } from './planEmployeeShifts';
import { prepareShiftPlan } from './prepareShiftPlan';

export async function handlePreviewShiftPlan(
  context: CallerContext,
  input: ShiftPlan,
): Promise<EmployeePreview[]> {
  const plan = await prepareShiftPlan(context, input);
  return context.db.runTransaction(
    (transaction) =>
      Promise.all(
        plan.employees.map(async ({ id, fullName }) => {
          const { shifts, clashes } = await planEmployeeShifts(context, transaction, plan, id);
          return { employeeId: id, fullName, shiftCount: shifts.length, clashes };
        }),
      ),
    { readOnly: true },
  );
}
