import { z } from 'zod';

import type { Center } from '../company/center';
import { filterHolidaysByCenter, type Holiday } from '../holidays/holiday';
import { dateSchema, type Interval } from '../records/fieldSchemas';
import type { EmployeeRequest } from '../requests/employeeRequest';
import { calculateOverlapMs } from '../time/calculateOverlapMs';
import { findLeaveOnDate } from './findLeaveOnDate';
import type { ShiftSlot } from './shiftSlot';

/** In order of precedence: a skipped slot is reported under the first kind that skips it. */
const CLASH_KINDS = ['shift', 'archived_center', 'holiday', 'leave'] as const;
type ClashKind = (typeof CLASH_KINDS)[number];

const MAX_LISTED_DATE_COUNT = 5;

export const clashSchema = z.object({
  kind: z.enum(CLASH_KINDS),
  isSkipped: z.boolean(),
  count: z.number().int(),
  firstDates: z.array(dateSchema),
});
export type Clash = z.infer<typeof clashSchema>;

/** One employee's schedule over the dates of the slots. */
interface ClashContext {
  existingShifts: Interval[];
  requests: EmployeeRequest[];
  holidays: Holiday[];
  centers: Center[];
  includesHolidays: boolean;
  includesLeave: boolean;
}

function listClashKinds(slot: ShiftSlot, occupied: Interval[], context: ClashContext): ClashKind[] {
  const holidays = filterHolidaysByCenter(context.holidays, slot.centerId);
  const hasClash = {
    shift: occupied.some((interval) => calculateOverlapMs(interval, slot) > 0),
    archived_center: context.centers.some(({ id, archived }) => id === slot.centerId && archived),
    holiday: holidays.some(({ date }) => date === slot.date),
    leave: findLeaveOnDate(context.requests, slot.date) !== null,
  };
  return CLASH_KINDS.filter((kind) => hasClash[kind]);
}

/** Returns the slots to save, of which none overlaps another or an existing shift. */
export function resolveClashes<Slot extends ShiftSlot>(
  slots: Slot[],
  context: ClashContext,
): { acceptedSlots: Slot[]; clashes: Clash[] } {
  const isSkipped = {
    shift: true,
    archived_center: true,
    holiday: !context.includesHolidays,
    leave: !context.includesLeave,
  };
  const occupied = [...context.existingShifts];
  const acceptedSlots: Slot[] = [];
  const findings: { kind: ClashKind; date: string }[] = [];

  for (const slot of slots) {
    const kinds = listClashKinds(slot, occupied, context);
    const skippingKind = kinds.find((kind) => isSkipped[kind]);
    for (const kind of skippingKind ? [skippingKind] : kinds) {
      findings.push({ kind, date: slot.date });
    }
    if (skippingKind) continue;
    acceptedSlots.push(slot);
    occupied.push(slot);
  }

  const clashes = CLASH_KINDS.map((kind) => {
    const dates = findings.filter((finding) => finding.kind === kind).map(({ date }) => date);
    const firstDates = dates.slice(0, MAX_LISTED_DATE_COUNT);
    return { kind, isSkipped: isSkipped[kind], count: dates.length, firstDates };
  });
  return { acceptedSlots, clashes: clashes.filter(({ count }) => count > 0) };
}
