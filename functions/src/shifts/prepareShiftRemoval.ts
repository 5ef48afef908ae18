import { groupByEmployee } from '@larkshift/domain/records/groupByEmployee';
import type { Transaction } from 'firebase-admin/firestore';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { notifyShiftChange } from './notifyShiftChange';
import { writeShiftChange } from './writeShiftChange';

interface ShiftRemoval {
  /** `name` is the subject of that date's audit entry. */
  holidays: { date: string; name: string }[];
  /** Null removes the shifts of every center. */
  centerId: string | null;
}

/**
 * Reads the shifts that start on the holidays, and returns the function that deletes them, notifies
 * each employee once and appends the audit entries. The caller asserts that the months are open.
 */
export async function prepareShiftRemoval(
  context: CallerContext,
  transaction: Transaction,
  { holidays, centerId }: ShiftRemoval,
): Promise<() => void> {
  const collection = getCollection(context.db, 'shifts');
  const companyQuery = collection.where('companyId', '==', context.caller.companyId);
  const query = centerId ? companyQuery.where('centerId', '==', centerId) : companyQuery;
  const snapshots = await Promise.all(
    holidays.map(({ date }) => transaction.get(query.where('date', '==', date))),
  );
  const shifts = snapshots.flatMap(listRecords);

  return () => {
    writeShiftChange(context, transaction, { before: shifts, after: [] });
    const changeId = collection.doc().id;
    for (const employeeShifts of groupByEmployee(shifts).values()) {
      notifyShiftChange(context, transaction, {
        changeId,
        change: 'removed',
        shifts: employeeShifts,
      });
    }
    for (const { date, name } of holidays) {
      const dateShifts = shifts.filter((shift) => shift.date === date);
      if (dateShifts.length === 0) continue;
      const employeeCount = groupByEmployee(dateShifts).size;
      appendAuditEntry(context, transaction, {
        action: 'shifts_deleted',
        subjectName: name,
        before: { date, shiftCount: dateShifts.length, employeeCount },
      });
    }
  };
}
