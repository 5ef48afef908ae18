import { buildThreadQuery } from '@/services/messages.service';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';
import { useUnreadThreadCount } from './useUnreadThreadCount';

/** HR's link leads to the inbox and counts threads. Anyone else's counts their own messages. */
export function useMessagesLink(): { path: string; unreadCount: number } {
  const { employee } = useSession();
  const unreadThreadCount = useUnreadThreadCount();
  const ownUnreadCount =
    useLiveQuery(buildThreadQuery(employee)).data?.[0]?.employeeUnreadCount ?? 0;
  return employee.role === 'hr'
    ? { path: '/admin/messages', unreadCount: unreadThreadCount + Math.min(ownUnreadCount, 1) }
    : { path: '/messages', unreadCount: ownUnreadCount };
}
