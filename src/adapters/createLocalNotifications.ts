import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from '@/ports/localNotifications';

const CHANNEL_ID = 'default';

/** Android needs a channel before it asks for permission or shows anything. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('common.appName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  // On Android 13 and later, only `status` shows that the app's notifications are disabled.
  if (granted) return status === 'granted' ? 'granted' : 'denied';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleNotification(
  { id, title, body, path }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data: { path }, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export function createLocalNotifications(): LocalNotifications {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });

  // Operations run in order, so a schedule in progress cannot outlive the clearAll of a sign-out.
  let lastOperation = Promise.resolve();
  function runInOrder(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    present: (notification) =>
      runInOrder(async () => {
        await createChannel();
        await scheduleNotification(notification, { channelId: CHANNEL_ID });
      }),

    replaceScheduled: (notifications) =>
      runInOrder(async () => {
        await createChannel();
        await Notifications.cancelAllScheduledNotificationsAsync();
        const type = Notifications.SchedulableTriggerInputTypes.DATE;
        for (const notification of notifications) {
          await scheduleNotification(notification, {
            type,
            date: notification.at,
            channelId: CHANNEL_ID,
          });
        }
      }),

    clearAll: () =>
      runInOrder(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),

    onTap(handler) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        handler(path);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
