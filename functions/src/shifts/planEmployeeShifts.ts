import { type Clash, resolveClashes } from '@larkshift/domain/shifts/resolveClashes';
import type { Shift } from '@larkshift/domain/shifts/shift';
import type { ShiftSlot } from '@larkshift/domain/shifts/shiftSlot';
import { copyShiftSlots, getSevenDayRange } from '@larkshift/domain/shifts/weekCopy';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallerContext } from '../core/context';
import { assertMonthsOpen } from '../timesheets/closedMonths';
import { loadOverlapCandidates, loadRequests, loadShifts } from './loadSchedule';
import type { PreparedPlan } from './prepareShiftPlan';

interface EmployeePlan {
  shifts: Shift[];
  clashes: Clash[];
  /** True when an earlier call with the same changeId stored `shifts`. */
  isSaved: boolean;
}

async function loadSlots(
  context: CallerContext,
  transaction: Transaction,
  { source, patternSlots, timezone }: PreparedPlan,
  employeeId: string,
): Promise<ShiftSlot[]> {
  if (source.type === 'pattern') return patternSlots;
  const sourceWeek = { employeeId, ...getSevenDayRange(source.sourceDate) };
  return copyShiftSlots(source, await loadShifts(context, transaction, sourceWeek), timezone);
}

/** Reads only. The preview and the save share this function, so they apply the same rules. */
export async function planEmployeeShifts(
  context: CallerContext,
  transaction: Transaction,
  plan: PreparedPlan,
  employeeId: string,
): Promise<EmployeePlan> {
  const { companyId } = context.caller;
  const { changeId, source } = plan;
  const employeeDates = { employeeId, ...plan.range };
  await assertMonthsOpen(context, transaction, { companyId, dates: plan.dates });
  const [existingShifts, requests, slots] = await Promise.all([
    loadOverlapCandidates(context, transaction, employeeDates),
    loadRequests(context, employeeDates),
    loadSlots(context, transaction, plan, employeeId),
  ]);

  const idPrefix = `${changeId}_${employeeId}_`;
  const savedShifts = existingShifts.filter(({ id }) => id.startsWith(idPrefix));
  if (savedShifts.length > 0) return { shifts: savedShifts, clashes: [], isSaved: true };

  const { acceptedSlots, clashes } = resolveClashes(slots, { ...plan, existingShifts, requests });
  const seriesId = source.type === 'pattern' && source.repeat ? changeId : null;
  const shifts = acceptedSlots.map((slot, index) => ({
    id: `${idPrefix}${index}`,
    companyId,
    employeeId,
    seriesId,
    ...slot,
  }));
  return { shifts, clashes, isSaved: false };
}
