import type { ImportedPerson } from '@larkshift/domain/employeeImport/contracts';
import type { Employee } from '@larkshift/domain/employees/employee';
import type { Invitee } from '@larkshift/domain/employees/employeeDetails';
import { ViolationError } from '@larkshift/domain/violations/violation';
import pMap from 'p-map';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { createInvitedEmployee } from '../employees/createInvitedEmployee';

/** All imports share this id, so that two concurrent imports of one row create one account. */
const IMPORT_INVITE_ID = 'import';

async function loadEmployeesByEmail(
  { db, caller }: CallerContext,
  emails: string[],
): Promise<Map<string, Employee>> {
  if (emails.length === 0) return new Map();
  const snapshot = await getCollection(db, 'employees')
    .where('companyId', '==', caller.companyId)
    .where('email', 'in', [...new Set(emails)])
    .get();
  return new Map(listRecords(snapshot).map((employee) => [employee.email, employee]));
}

/** Checks every center and manager of the batch, before any account is created. */
async function resolveInvitees(
  context: CallerContext,
  people: ImportedPerson[],
): Promise<Invitee[]> {
  const centerIds = new Set(people.flatMap(({ defaultCenterId }) => defaultCenterId ?? []));
  await pMap(centerIds, (centerId) => loadCompanyRecord(context, 'centers', centerId));
  const managerEmails = people.flatMap(({ managerEmail }) => managerEmail ?? []);
  const managers = await loadEmployeesByEmail(context, managerEmails);

  return people.map(({ managerEmail, ...details }) => {
    const managerId = managerEmail === null ? null : managers.get(managerEmail)?.id;
    if (managerId === undefined) {
      throw new ViolationError('not_found', { collectionName: 'employees' });
    }
    return { ...details, managerId };
  });
}

/** Skips people who already exist, so a batch that failed halfway can be sent again. */
export async function handleImportEmployees(
  context: CallerContext,
  { people }: { people: ImportedPerson[] },
): Promise<null> {
  const emails = people.map(({ email }) => email);
  const existingEmployees = await loadEmployeesByEmail(context, emails);
  const newPeople = people.filter(({ email }) => !existingEmployees.has(email));

  // Each invite's transaction writes its manager's record, so concurrent invites would contend.
  for (const invitee of await resolveInvitees(context, newPeople)) {
    await createInvitedEmployee(context, IMPORT_INVITE_ID, { ...invitee, hasUnsentInvite: true });
  }
  return null;
}
