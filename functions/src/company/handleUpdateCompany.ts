import type { AuditValues } from '@larkshift/domain/audit/auditEntry';
import { selectChangedValues } from '@larkshift/domain/audit/selectChangedValues';
import type { Company } from '@larkshift/domain/company/company';
import type { CompanyChanges } from '@larkshift/domain/company/contracts';
import { moveIntervalToTimezone } from '@larkshift/domain/company/moveIntervalToTimezone';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';

/** The shifts move in the same commit as the timezone, and a commit holds at most 10 MiB. */
const MAX_MOVED_SHIFT_COUNT = 2000;

function getAuditValues({
  name,
  timezone,
  allocateByCenter,
  locationPolicy,
}: Company): AuditValues {
  return { name, timezone, allocateByCenter, locationPolicy };
}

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

/** With a new timezone, the shifts from today on keep their dates and wall-clock times. */
export async function handleUpdateCompany(
  context: CallerContext,
  { changes }: { changes: CompanyChanges },
): Promise<null> {
  const { db, caller } = context;
  await db.runTransaction(async (transaction) => {
    const previous = await loadCompany(context, caller.companyId, transaction);
    const company = { ...previous, ...changes };
    const values = selectChangedValues(getAuditValues(previous), getAuditValues(company));
    if (!values) return;

    if (company.timezone !== previous.timezone) {
      for (const shift of await loadUpcomingShifts(context, transaction, previous)) {
        const interval = moveIntervalToTimezone(shift, previous.timezone, company.timezone);
        transaction.set(getCollection(db, 'shifts').doc(shift.id), { ...shift, ...interval });
      }
    }
    transaction.set(getCollection(db, 'companies').doc(company.id), company);
    appendAuditEntry(context, transaction, {
      action: 'company_updated',
      subjectName: company.name,
      ...values,
    });
  });
  return null;
}
