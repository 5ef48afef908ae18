import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '@/ports/localNotifications';

import { showError } from '../feedback/outcomeFeedback';
import { useDependencies } from '../useDependencies';

const QUERY_KEY = ['device', 'notificationPermission'];

interface NotificationPermissionState {
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** Reads the permission again on each return to the foreground, as from the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { localNotifications } = useDependencies();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => localNotifications.getPermission(),
    networkMode: 'always',
  });
  return {
    permission,
    requestPermission: () => {
      localNotifications
        .requestPermission()
        .then((result) => queryClient.setQueryData(QUERY_KEY, result), showError);
    },
  };
}
