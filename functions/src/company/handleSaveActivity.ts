import type { AuditValues } from '@larkshift/domain/audit/auditEntry';
import { selectChangedValues } from '@larkshift/domain/audit/selectChangedValues';
import type { Activity } from '@larkshift/domain/company/activity';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadSettingForSave } from './loadSettingForSave';

function getAuditValues({ name, requiresLocation, active }: Activity): AuditValues {
  return { name, requiresLocation, active };
}

export async function handleSaveActivity(
  context: CallerContext,
  input: Omit<Activity, 'companyId'>,
): Promise<null> {
  const { db, caller } = context;
  await db.runTransaction(async (transaction) => {
    const previous = await loadSettingForSave(context, transaction, 'activities', input);
    const activity = { ...input, companyId: caller.companyId };
    const after = getAuditValues(activity);
    const values = previous ? selectChangedValues(getAuditValues(previous), after) : { after };
    if (!values) return;

    transaction.set(getCollection(db, 'activities').doc(activity.id), activity);
    appendAuditEntry(context, transaction, {
      action: previous ? 'activity_updated' : 'activity_created',
      subjectName: activity.name,
      ...values,
    });
  });
  return null;
}
