import type { AuditEntry } from '@larkshift/domain/audit/auditEntry';
import type { ShiftCount, ShiftPlan } from '@larkshift/domain/shifts/contracts';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { getSevenDayRange } from '@larkshift/domain/shifts/weekCopy';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { describeShiftDates, describeShiftDetails } from './describeShifts';
import { notifyShiftChange } from './notifyShiftChange';
import { planEmployeeShifts } from './planEmployeeShifts';
import { assertEmployeeActive, type PreparedPlan, prepareShiftPlan } from './prepareShiftPlan';
import { writeShiftChange } from './writeShiftChange';

function describePlan(
  { source, centers, timezone }: PreparedPlan,
  firstShift: Shift,
  shifts: Shift[],
): Pick<AuditEntry, 'action' | 'before' | 'after'> {
  const dates = describeShiftDates(shifts);
  if (source.type === 'copy') {
    const before = { ...getSevenDayRange(source.sourceDate) };
    return { action: 'shifts_copied', before, after: dates };
  }
  const centerName = centers.find(({ id }) => id === firstShift.centerId)?.name ?? '';
  const after = { ...dates, ...describeShiftDetails(firstShift, centerName, timezone) };
  return { action: 'shifts_assigned', before: {}, after };
}

/** One employee's shifts, notification and audit entry commit together or not at all. */
function saveEmployeeShifts(
  context: CallerContext,
  plan: PreparedPlan,
  employeeId: string,
): Promise<number> {
  return context.db.runTransaction(async (transaction) => {
    // Read again in the transaction, to serialize this save against a deactivation.
    const employee = await loadCompanyRecord(context, 'employees', employeeId, transaction);
    assertEmployeeActive(employee);
    const { shifts, isSaved } = await planEmployeeShifts(context, transaction, plan, employeeId);
    const [firstShift] = shifts;
    if (isSaved || !firstShift) return shifts.length;

    writeShiftChange(context, transaction, { before: [], after: shifts });
    notifyShiftChange(context, transaction, { changeId: plan.changeId, change: 'added', shifts });
    appendAuditEntry(context, transaction, {
      subjectName: employee.fullName,
      ...describePlan(plan, firstShift, shifts),
    });
    return shifts.length;
  });
}

/** A repeated call saves only the employees that an interrupted call did not reach. */
export async function handleSaveShiftPlan(
  context: CallerContext,
  input: ShiftPlan,
): Promise<ShiftCount> {
  const plan = await prepareShiftPlan(context, input);
  let shiftCount = 0;
  for (const employeeId of plan.employeeIds) {
    shiftCount += await saveEmployeeShifts(context, plan, employeeId);
  }
  return { shiftCount };
}
