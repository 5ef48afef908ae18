import type { AuditValues } from '@larkshift/domain/audit/auditEntry';
import { selectChangedValues } from '@larkshift/domain/audit/selectChangedValues';
import type { Center } from '@larkshift/domain/company/center';
import { formatLatLng } from '@larkshift/domain/company/coordinatesText';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadSettingForSave } from './loadSettingForSave';

function getAuditValues(center: Center): AuditValues {
  return { name: center.name, coordinates: formatLatLng(center), radiusM: center.radiusM };
}

export async function handleSaveCenter(
  context: CallerContext,
  input: Omit<Center, 'companyId' | 'archived'>,
): Promise<null> {
  const { db, caller } = context;
  await db.runTransaction(async (transaction) => {
    const previous = await loadSettingForSave(context, transaction, 'centers', input);
    const center = { ...input, companyId: caller.companyId, archived: previous?.archived ?? false };
    const after = getAuditValues(center);
    const values = previous ? selectChangedValues(getAuditValues(previous), after) : { after };
    if (!values) return;

    transaction.set(getCollection(db, 'centers').doc(center.id), center);
    appendAuditEntry(context, transaction, {
      action: previous ? 'center_updated' : 'center_created',
      subjectName: center.name,
      ...values,
    });
  });
  return null;
}
