import type { MessageThread } from '@larkshift/domain/messages/message';

import { buildCompanyThreadsQuery } from '@/services/messages.service';

import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { useSession } from '../session/useSession';

/** For HR: the company's threads, by latest message. */
export function useThreads(): PagedQueryResult<MessageThread> {
  return usePagedQuery(buildCompanyThreadsQuery(useSession().company.id));
}
