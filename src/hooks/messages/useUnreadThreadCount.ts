import { buildUnreadThreadsQuery } from '@/services/messages.service';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** Counts the threads with messages that HR has not read. It is 0 for any other role. */
export function useUnreadThreadCount(): number {
  const { id, companyId, role } = useSession().employee;
  const { data = [] } = useLiveQuery(role === 'hr' ? buildUnreadThreadsQuery(companyId) : null);
  return data.filter((thread) => thread.employeeId !== id).length;
}
