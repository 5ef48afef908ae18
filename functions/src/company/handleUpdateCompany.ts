import type { AuditValues } from '@larkshift/domain/audit/auditEntry';
import { selectChangedValues } from '@larkshift/domain/audit/selectChangedValues';
import type { Company } from '@larkshift/domain/company/company';
import type { CompanyChanges } from '@larkshift/domain/company/contracts';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompany } from '../core/loadRecords';
import { prepareTimezoneChange } from './prepareTimezoneChange';

function getAuditValues({
  name,
  timezone,
  allocateByCenter,
  locationPolicy,
}: Company): AuditValues {
  return { name, timezone, allocateByCenter, locationPolicy };
}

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
      const moveShifts = await prepareTimezoneChange(
        context,
        transaction,
        previous,
        company.timezone,
      );
      moveShifts();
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
