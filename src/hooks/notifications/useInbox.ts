import type { Notification } from '@larkshift/domain/notifications/notification';

import {
  buildNotificationsQuery,
  buildUnreadNotificationsQuery,
  markNotificationsRead,
} from '@/services/notifications.service';

import { useLiveQuery } from '../queries/useLiveQuery';
import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';
import { useSession } from '../session/useSession';

export function useInbox(): PagedQueryResult<Notification> {
  return usePagedQuery(buildNotificationsQuery(useSession().employee.id));
}

export function useUnreadNotifications(): Notification[] {
  return useLiveQuery(buildUnreadNotificationsQuery(useSession().employee.id)).data ?? [];
}

export function useMarkNotificationsRead(): ServerMutation<string[], void> {
  return useServerMutation(markNotificationsRead);
}
