import type { AuditEntry } from '@larkshift/domain/audit/auditEntry';

import { getCollection, type RecordWriter } from '../core/collections';
import type { CallerContext } from '../core/context';

type AuditDetails = Pick<AuditEntry, 'action' | 'subjectName'> &
  Partial<Pick<AuditEntry, 'before' | 'after' | 'reason'>>;

/** Pass the writer of the change itself, so that the change and its entry commit together. */
export function appendAuditEntry(
  { db, caller, now }: CallerContext,
  writer: RecordWriter,
  { before = {}, after = {}, reason = '', ...details }: AuditDetails,
): void {
  const reference = getCollection(db, 'auditLog').doc();
  writer.set(reference, {
    id: reference.id,
    companyId: caller.companyId,
    actorId: caller.id,
    actorName: caller.fullName,
    ...details,
    before,
    after,
    reason,
    createdAt: now,
  });
}
