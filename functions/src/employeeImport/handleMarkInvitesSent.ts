import { FieldValue } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';

export async function handleMarkInvitesSent(
  context: CallerContext,
  { employeeIds }: { employeeIds: string[] },
): Promise<null> {
  const { db } = context;
  const employees = await Promise.all(
    employeeIds.map((id) => loadCompanyRecord(context, 'employees', id)),
  );
  const batch = db.batch();
  for (const { id } of employees) {
    batch.update(getCollection(db, 'employees').doc(id), { hasUnsentInvite: FieldValue.delete() });
  }
  await batch.commit();
  return null;
}
