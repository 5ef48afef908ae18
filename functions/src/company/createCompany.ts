import type { Company } from '@larkshift/domain/company/company';
import { buildInvitedEmployee } from '@larkshift/domain/employees/buildInvitedEmployee';
import type { Employee } from '@larkshift/domain/employees/employee';
import {
  DEFAULT_EMPLOYEE_DETAILS,
  type Invitee,
} from '@larkshift/domain/employees/employeeDetails';
import { ViolationError } from '@larkshift/domain/violations/violation';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { commitWithNewAccount } from '../employees/commitWithNewAccount';
import { writeInitialPresence } from '../presence/presenceWrites';

interface NewCompany extends Pick<Company, 'name' | 'code' | 'timezone'> {
  administrator: Pick<Invitee, 'fullName' | 'email' | 'employeeNo'>;
}

/** For an operator's command only: there is no public sign-up, so no callable exposes this. */
export async function createCompany(
  context: ServerContext,
  { administrator: identity, ...details }: NewCompany,
): Promise<{ company: Company; administrator: Employee }> {
  const { db, now } = context;
  const companyReference = getCollection(db, 'companies').doc();
  const codeReference = getCollection(db, 'companyCodes').doc(details.code);
  const companyId = companyReference.id;
  const company: Company = {
    ...details,
    id: companyId,
    allocateByCenter: false,
    locationPolicy: 'flag',
    hasShiftBuckets: true,
  };

  return commitWithNewAccount(context, { idempotencyKey: companyId, email: identity.email }, (id) =>
    db.runTransaction(async (transaction) => {
      if ((await transaction.get(codeReference)).exists) {
        throw new ViolationError('company_code_in_use', { code: company.code });
      }
      const administrator = buildInvitedEmployee(
        { ...DEFAULT_EMPLOYEE_DETAILS, ...identity, role: 'hr' },
        { id, companyId, managerName: null, invitedAt: now },
      );
      transaction.create(companyReference, company);
      transaction.create(codeReference, { id: company.code, companyId });
      transaction.create(getCollection(db, 'employees').doc(id), administrator);
      writeInitialPresence(context, transaction, administrator);
      appendAuditEntry({ ...context, caller: administrator }, transaction, {
        action: 'company_created',
        subjectName: company.name,
        after: { name: company.name, timezone: company.timezone },
      });
      return { company, administrator };
    }),
  );
}
