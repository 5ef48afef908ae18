import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from '@/ports/localNotifications';

export interface FakeLocalNotifications extends LocalNotifications {
  permission: NotificationPermission;
  presented: LocalNotification[];
  scheduled: (LocalNotification & { at: number })[];
  tapNotification: (path: string) => void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  let tapHandler: ((path: string) => void) | null = null;
  let undeliveredPath: string | null = null;
  const notifications: FakeLocalNotifications = {
    permission: 'granted',
    presented: [],
    scheduled: [],
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = 'granted';
      return notifications.permission;
    },
    present: async (notification) => void notifications.presented.push(notification),
    async replaceScheduled(scheduled) {
      notifications.scheduled = scheduled;
    },
    async clearAll() {
      notifications.presented = [];
      notifications.scheduled = [];
    },
    onTap(handler) {
      tapHandler = handler;
      if (undeliveredPath) handler(undeliveredPath);
      undeliveredPath = null;
      return () => {
        tapHandler = null;
      };
    },
    tapNotification(path) {
      if (tapHandler) tapHandler(path);
      else undeliveredPath = path;
    },
  };
  return notifications;
}
