import { type Employee, MANAGER_ROLES } from '@larkshift/domain/employees/employee';
import type { RequestCategory } from '@larkshift/domain/requests/employeeRequest';

import { getCollection, listRecords } from '../core/collections';
import type { ServerContext } from '../core/context';
import { buildActiveHrQuery } from '../employees/buildActiveHrQuery';

/** Reads outside the transaction: a team's requests must not contend for one manager's record. */
export async function loadApproversToNotify(
  { db }: ServerContext,
  owner: Employee,
  category: RequestCategory,
): Promise<Employee[]> {
  const employees = getCollection(db, 'employees');
  const manager = owner.managerId ? (await employees.doc(owner.managerId).get()).data() : undefined;
  const managers = manager?.active && MANAGER_ROLES.includes(manager.role) ? [manager] : [];
  if (managers.length > 0 && category !== 'documentation') return managers;

  const hrAdministrators = listRecords(await buildActiveHrQuery(db, owner.companyId).get());
  const otherAdministrators = hrAdministrators.filter(({ id }) => id !== owner.id);
  return otherAdministrators.length > 0 ? otherAdministrators : managers;
}
