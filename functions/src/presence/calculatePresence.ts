import { type ClockState, getClockStatus } from '@larkshift/domain/clock/clockState';
import type { Company } from '@larkshift/domain/company/company';
import type { Employee } from '@larkshift/domain/employees/employee';
import { buildPresenceRecord } from '@larkshift/domain/presence/buildPresenceRecord';
import {
  PRESENCE_HORIZON_MS,
  type PresenceRecord,
} from '@larkshift/domain/presence/presenceRecord';
import type { Transaction } from 'firebase-admin/firestore';

import { listRecords } from '../core/collections';
import type { ServerContext } from '../core/context';
import { loadBucketShifts, queryShifts } from '../shifts/shiftLookups';
import { buildPresenceLeaveQuery } from './buildPresenceLeaveQuery';

interface PresenceOwner {
  company: Company;
  employee: Employee;
  /** As `transaction` leaves it. */
  clockState: ClockState | null;
}

/** Only reads. An open session and a deactivation each override shifts and leave, and need no read. */
export async function calculatePresence(
  context: ServerContext,
  transaction: Transaction,
  { company, employee, clockState }: PresenceOwner,
): Promise<PresenceRecord> {
  const { db, now } = context;
  const source = { employee, clockState, timezone: company.timezone, now };
  if (!employee.active || getClockStatus(clockState, now) !== 'off') {
    return buildPresenceRecord({ ...source, shifts: [], requests: [] });
  }

  const loadShifts = company.hasShiftBuckets ? loadBucketShifts : queryShifts;
  const leaveQuery = buildPresenceLeaveQuery(context, company);
  const [shifts, leaveSnapshot] = await Promise.all([
    loadShifts(
      db,
      { employeeId: employee.id, times: [now, now + PRESENCE_HORIZON_MS] },
      transaction,
    ),
    transaction.get(leaveQuery.where('employeeId', '==', employee.id)),
  ]);
  return buildPresenceRecord({ ...source, shifts, requests: listRecords(leaveSnapshot) });
}
