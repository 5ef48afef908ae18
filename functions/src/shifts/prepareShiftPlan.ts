import type { Center } from '@larkshift/domain/company/center';
import type { Employee } from '@larkshift/domain/employees/employee';
import type { Holiday } from '@larkshift/domain/holidays/holiday';
import type { ShiftPlan } from '@larkshift/domain/shifts/contracts';
import { findPatternViolation, listPatternDates } from '@larkshift/domain/shifts/shiftPattern';
import { buildShiftSlot, type ShiftSlot } from '@larkshift/domain/shifts/shiftSlot';
import { findCopyViolation, getSevenDayRange } from '@larkshift/domain/shifts/weekCopy';
import { type DateRange, getEnclosingRange, listDates } from '@larkshift/domain/time/calendarDates';
import { assertNoViolation } from '@larkshift/domain/violations/assertNoViolation';
import { ViolationError } from '@larkshift/domain/violations/violation';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany, loadCompanyRecord } from '../core/loadRecords';
import { loadHolidays } from './loadSchedule';

/** A valid plan, with the data that is the same for each of its employees. */
export interface PreparedPlan extends ShiftPlan {
  timezone: string;
  employees: Employee[];
  centers: Center[];
  holidays: Holiday[];
  /** The dates on which the plan can create a shift. */
  dates: string[];
  range: DateRange;
  /** Empty for a copy, whose slots differ between employees. */
  patternSlots: ShiftSlot[];
}

export function assertEmployeeActive({ active, fullName }: Employee): void {
  if (!active) throw new ViolationError('shift_employee_inactive', { name: fullName });
}

export function assertNotArchived({ archived, name }: Center): void {
  if (archived) throw new ViolationError('archived_center_chosen', { name });
}

async function loadCenters(context: CallerContext, { source }: ShiftPlan): Promise<Center[]> {
  if (source.type === 'copy') {
    const centers = getCollection(context.db, 'centers');
    return listRecords(await centers.where('companyId', '==', context.caller.companyId).get());
  }
  const center = await loadCompanyRecord(context, 'centers', source.details.centerId);
  assertNotArchived(center);
  return [center];
}

/** Checks every id and rule before the first write, so that a refused plan saves nothing. */
export async function prepareShiftPlan(
  context: CallerContext,
  plan: ShiftPlan,
): Promise<PreparedPlan> {
  const { source } = plan;
  const [{ timezone }, centers, employees] = await Promise.all([
    loadCompany(context, context.caller.companyId),
    loadCenters(context, plan),
    Promise.all(plan.employeeIds.map((id) => loadCompanyRecord(context, 'employees', id))),
  ]);
  employees.forEach(assertEmployeeActive);

  const isPattern = source.type === 'pattern';
  assertNoViolation(isPattern ? findPatternViolation(source, timezone) : findCopyViolation(source));

  const dates = isPattern
    ? listPatternDates(source)
    : listDates(getSevenDayRange(source.targetDate));
  const patternSlots = isPattern
    ? dates.map((date) => buildShiftSlot(date, source.details, timezone))
    : [];
  const range = getEnclosingRange(dates);
  const holidays = await loadHolidays(context, range);
  return { ...plan, timezone, employees, centers, holidays, dates, range, patternSlots };
}
