import { isDeepStrictEqual } from 'node:util';

import type { AuditValues } from '@larkshift/domain/audit/auditEntry';
import type { Employee } from '@larkshift/domain/employees/employee';
import type { ShiftEdit } from '@larkshift/domain/shifts/contracts';
import { type Clash, resolveClashes } from '@larkshift/domain/shifts/resolveClashes';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { findPatternViolation } from '@larkshift/domain/shifts/shiftPattern';
import { buildShiftSlot } from '@larkshift/domain/shifts/shiftSlot';
import { getEnclosingRange } from '@larkshift/domain/time/calendarDates';
import { assertNoViolation } from '@larkshift/domain/violations/assertNoViolation';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallerContext } from '../core/context';
import { loadCompany, loadCompanyRecord } from '../core/loadRecords';
import { assertMonthsOpen } from '../timesheets/closedMonths';
import { describeShiftDates, describeShiftDetails } from './describeShifts';
import {
  loadHolidays,
  loadOverlapCandidates,
  loadRequests,
  loadSelectedShifts,
} from './loadSchedule';
import { assertNotArchived } from './prepareShiftPlan';

interface EditPlan {
  employee: Employee;
  /** Omits the shifts that the edit leaves as they are, so a repeated edit changes nothing. */
  changedShifts: Shift[];
  /** The stored versions of `changedShifts`. */
  replacedShifts: Shift[];
  clashes: Clash[];
  before: AuditValues;
  after: AuditValues;
}

/** Refuses an overlap. Holidays and leave are only reported, since the shifts exist already. */
async function loadClashes(
  context: CallerContext,
  transaction: Transaction,
  employeeId: string,
  editedShifts: Shift[],
): Promise<Clash[]> {
  const range = getEnclosingRange(editedShifts.map(({ date }) => date));
  const [nearbyShifts, requests, holidays] = await Promise.all([
    loadOverlapCandidates(context, transaction, { employeeId, ...range }),
    loadRequests(context, { employeeId, ...range }),
    loadHolidays(context, range),
  ]);
  const editedIds = new Set(editedShifts.map(({ id }) => id));
  const { clashes } = resolveClashes(editedShifts, {
    existingShifts: nearbyShifts.filter(({ id }) => !editedIds.has(id)),
    requests,
    holidays,
    centers: [],
    includesHolidays: true,
    includesLeave: true,
  });
  const overlapDate = clashes.find(({ kind }) => kind === 'shift')?.firstDates[0];
  if (overlapDate) throw new ViolationError('shift_overlap', { date: overlapDate });
  return clashes;
}

/** Reads only. The preview and the save share this function, so they apply the same rules. */
export async function planShiftEdit(
  context: CallerContext,
  transaction: Transaction,
  edit: ShiftEdit,
): Promise<EditPlan> {
  const { companyId } = context.caller;
  const { date, details } = edit;
  const { shift, selectedShifts } = await loadSelectedShifts(context, transaction, edit);
  const [{ timezone }, employee, previousCenter, center] = await Promise.all([
    loadCompany(context, companyId),
    loadCompanyRecord(context, 'employees', shift.employeeId),
    loadCompanyRecord(context, 'centers', shift.centerId),
    loadCompanyRecord(context, 'centers', details.centerId),
  ]);
  if (center.id !== previousCenter.id) assertNotArchived(center);
  const pattern = { type: 'pattern', startDate: date, details, repeat: null } as const;
  assertNoViolation(findPatternViolation(pattern, timezone));

  const applyEdit = (storedShift: Shift): Shift => {
    const editedDate = storedShift.id === shift.id ? date : storedShift.date;
    const { enteredMinutes: _enteredMinutes, ...storedFields } = storedShift;
    return { ...storedFields, ...buildShiftSlot(editedDate, details, timezone, storedShift) };
  };
  const editedShifts = selectedShifts.map(applyEdit);
  const dates = [shift.date, ...editedShifts.map((editedShift) => editedShift.date)];
  await assertMonthsOpen(context, transaction, { companyId, dates });
  const isChanged = (_shift: Shift, index: number): boolean =>
    !isDeepStrictEqual(editedShifts[index], selectedShifts[index]);

  return {
    employee,
    changedShifts: editedShifts.filter(isChanged),
    replacedShifts: selectedShifts.filter(isChanged),
    clashes: await loadClashes(context, transaction, employee.id, editedShifts),
    before: {
      ...describeShiftDates(selectedShifts),
      ...describeShiftDetails(shift, previousCenter.name, timezone),
    },
    after: {
      ...describeShiftDates(editedShifts),
      ...describeShiftDetails(applyEdit(shift), center.name, timezone),
    },
  };
}
