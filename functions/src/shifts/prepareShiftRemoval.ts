import { groupByEmployee } from '@larkshift/domain/records/groupByEmployee';
import type { Transaction } from 'firebase-admin/firestore';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { notifyShiftChange } from './notifyShiftChange';
import { writeShiftChange } from './writeShiftChange';

interface ShiftRemoval {
  date: string;
  /** Null removes the shifts of every center. */
  centerId: string | null;
  /** The audit entry's subject, such as the name of the holiday. */
  subjectName: string;
}

/**
 * Reads the shifts that start on `date`, and returns the function that deletes them, notifies
 * their employees and appends the audit entry. The caller asserts that the month is open.
 */
export async function prepareShiftRemoval(
  context: CallerContext,
  transaction: Transaction,
  { date, centerId, subjectName }: ShiftRemoval,
): Promise<() => void> {
  const collection = getCollection(context.db, 'shifts');
  const dateQuery = collection
    .where('companyId', '==', context.caller.companyId)
    .where('date', '==', date);
  const shifts = listRecords(
    await transaction.get(centerId ? dateQuery.where('centerId', '==', centerId) : dateQuery),
  );

  return () => {
    if (shifts.length === 0) return;
    const changeId = collection.doc().id;
    const shiftsByEmployee = groupByEmployee(shifts);
    writeShiftChange(context, transaction, { before: shifts, after: [] });
    for (const employeeShifts of shiftsByEmployee.values()) {
      notifyShiftChange(context, transaction, {
        changeId,
        change: 'removed',
        shifts: employeeShifts,
      });
    }
    appendAuditEntry(context, transaction, {
      action: 'shifts_deleted',
      subjectName,
      before: { date, shiftCount: shifts.length, employeeCount: shiftsByEmployee.size },
    });
  };
}
