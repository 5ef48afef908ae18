import type { ListedPresenceStatus } from '@larkshift/domain/presence/presence';

import type { RecordQuery } from './recordQuery';

/** The caller bounds this query with a limit. */
export function buildPresenceListQuery(
  companyId: string,
  status: ListedPresenceStatus,
): RecordQuery<'presences'> {
  return {
    collectionName: 'presences',
    filters: [
      ['companyId', '==', companyId],
      ['status', '==', status],
    ],
    order: ['sortAt', 'asc'],
  };
}

export function buildLastPresenceUpdateQuery(companyId: string): RecordQuery<'presences'> {
  return {
    collectionName: 'presences',
    filters: [['companyId', '==', companyId]],
    order: ['updatedAt', 'desc'],
    limit: 1,
  };
}
