import type { ShiftCount, ShiftSelection } from '@larkshift/domain/shifts/contracts';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallerContext } from '../core/context';
import { loadCompany, loadCompanyRecord } from '../core/loadRecords';
import { assertMonthsOpen } from '../timesheets/closedMonths';
import { describeShiftDates, describeShiftDetails } from './describeShifts';
import { loadSelectedShifts } from './loadSchedule';
import { notifyShiftChange } from './notifyShiftChange';
import { writeShiftChange } from './writeShiftChange';

export function handleDeleteShifts(
  context: CallerContext,
  selection: ShiftSelection,
): Promise<ShiftCount> {
  const { companyId } = context.caller;
  return context.db.runTransaction(async (transaction) => {
    const { shift, selectedShifts } = await loadSelectedShifts(context, transaction, selection);
    const dates = selectedShifts.map(({ date }) => date);
    await assertMonthsOpen(context, transaction, { companyId, dates });
    const [{ timezone }, employee, center] = await Promise.all([
      loadCompany(context, companyId),
      loadCompanyRecord(context, 'employees', shift.employeeId),
      loadCompanyRecord(context, 'centers', shift.centerId),
    ]);

    writeShiftChange(context, transaction, { before: selectedShifts, after: [] });
    notifyShiftChange(context, transaction, {
      changeId: selection.changeId,
      change: 'removed',
      shifts: selectedShifts,
    });
    appendAuditEntry(context, transaction, {
      action: 'shifts_deleted',
      subjectName: employee.fullName,
      before: {
        ...describeShiftDates(selectedShifts),
        ...describeShiftDetails(shift, center.name, timezone),
      },
    });
    return { shiftCount: selectedShifts.length };
  });
}
