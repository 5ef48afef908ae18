import type { Company } from '@larkshift/domain/company/company';
import { moveIntervalToTimezone } from '@larkshift/domain/company/moveIntervalToTimezone';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { buildPresenceLeaveQuery } from '../presence/buildPresenceLeaveQuery';
import { markPresenceStale } from '../presence/presenceWrites';
import { writeShiftChange } from '../shifts/writeShiftChange';

/** The shifts move in the same commit as the timezone, and a commit holds at most 10 MiB. */
const MAX_MOVED_SHIFT_COUNT = 2000;

async function loadUpcomingShifts(
  { db, now }: CallerContext,
  transaction: Transaction,
  company: Company,
): Promise<Shift[]> {
  const query = getCollection(db, 'shifts')
    .where('companyId', '==', company.id)
    .where('date', '>=', getLocalDate(now, company.timezone))
    .limit(MAX_MOVED_SHIFT_COUNT + 1);
  const snapshot = await transaction.get(query);
  if (snapshot.size > MAX_MOVED_SHIFT_COUNT) {
    throw new ViolationError('too_many_shifts_to_move', { maximum: MAX_MOVED_SHIFT_COUNT });
  }
  return listRecords(snapshot);
}

/** Only reads; the returned function moves the shifts from today on, at their wall-clock times. */
export async function prepareTimezoneChange(
  context: CallerContext,
  transaction: Transaction,
  company: Company,
  timezone: string,
): Promise<() => void> {
  const shifts = await loadUpcomingShifts(context, transaction, company);
  const leave = listRecords(await transaction.get(buildPresenceLeaveQuery(context, company)));

  const movedShifts = shifts.map((shift) => ({
    ...shift,
    ...moveIntervalToTimezone(shift, company.timezone, timezone),
  }));
  return () => {
    writeShiftChange(context, transaction, { before: shifts, after: movedShifts });
    // Leave starts and ends at midnight, which the timezone moves.
    for (const request of leave) markPresenceStale(context, transaction, request);
  };
}
