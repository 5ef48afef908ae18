import { buildPresenceRecord } from '@larkshift/domain/presence/buildPresenceRecord';
import type { Employee } from '@larkshift/domain/employees/employee';
import type { PresenceRecord } from '@larkshift/domain/presence/presenceRecord';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

/** Firestore sets `updatedAt`, so that it does not depend on the clock of a function instance. */
export function writePresence(
  { db }: ServerContext,
  transaction: Transaction,
  record: PresenceRecord,
): void {
  const reference = getCollection(db, 'presences').doc(record.id);
  transaction.set(reference, { ...record, updatedAt: FieldValue.serverTimestamp() });
}

/** A new employee has no clock state, shift or leave, so the timezone has no effect. */
export function writeInitialPresence(
  context: ServerContext,
  transaction: Transaction,
  employee: Employee,
): void {
  const source = { clockState: null, shifts: [], requests: [], timezone: 'UTC', now: context.now };
  writePresence(context, transaction, buildPresenceRecord({ employee, ...source }));
}

/** Call it in each transaction that changes a source of the record. It needs no read. */
export function markPresenceStale(
  { db }: ServerContext,
  transaction: Transaction,
  { companyId, employeeId }: { companyId: string; employeeId: string },
): void {
  transaction.set(
    getCollection(db, 'presences').doc(employeeId),
    { companyId, employeeId, staleAt: 0, updatedAt: FieldValue.serverTimestamp() },
    { merge: true },
  );
}
