import { type AuditArea, listAuditActions } from '@larkshift/domain/audit/auditAreas';

import type { RecordFilter, RecordQuery } from './recordQuery';

export function buildAuditLogQuery(
  companyId: string,
  area: AuditArea | null,
): RecordQuery<'auditLog'> {
  const filters: RecordFilter<'auditLog'>[] = [['companyId', '==', companyId]];
  if (area) filters.push(['action', 'in', listAuditActions(area)]);
  return { collectionName: 'auditLog', filters, order: ['createdAt', 'desc'] };
}
