import { planCorrection } from '@larkshift/domain/corrections/planCorrection';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { sortShifts } from '@larkshift/domain/shifts/sortShifts';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { getCollection, listRecords } from '../core/collections';
import type { ServerContext } from '../core/context';
import { markPresenceStale } from '../presence/presenceWrites';

/**
 * Only reads; the returned function writes the events and the records that derive from them. Reading the
 * ClockState serializes the approval against the employee's clock events.
 */
export async function prepareCorrectionApproval(
  context: ServerContext,
  transaction: Transaction,
  request: EmployeeRequest,
): Promise<() => void> {
  const { db, now } = context;
  const clockEvents = getCollection(db, 'clockEvents');
  const rejectedClockEvents = getCollection(db, 'rejectedClockEvents');
  const stateReference = getCollection(db, 'clockStates').doc(request.employeeId);
  const loadDayRecords = async <Model>(query: Query<Model>, dateField: string): Promise<Model[]> =>
    listRecords(
      await transaction.get(
        query
          .where('companyId', '==', request.companyId)
          .where('employeeId', '==', request.employeeId)
          .where(dateField, '==', request.startDate),
      ),
    );

  const [stateSnapshot, events, rejectedEvents, shifts] = await Promise.all([
    transaction.get(stateReference),
    loadDayRecords(clockEvents, 'workDate'),
    loadDayRecords(rejectedClockEvents, 'workDate'),
    loadDayRecords(getCollection(db, 'shifts'), 'date'),
  ]);
  const { changedEvents, settledRejectedEvents, workDay, state } = planCorrection({
    request,
    events,
    rejectedEvents,
    shifts: sortShifts(shifts),
    state: stateSnapshot.data() ?? null,
    now,
    createId: () => clockEvents.doc().id,
  });

  return () => {
    for (const event of changedEvents) transaction.set(clockEvents.doc(event.id), event);
    for (const event of settledRejectedEvents) {
      transaction.set(rejectedClockEvents.doc(event.id), event);
    }
    transaction.set(getCollection(db, 'workDays').doc(workDay.id), workDay);
    if (state) transaction.set(stateReference, state);
    markPresenceStale(context, transaction, request);
  };
}
