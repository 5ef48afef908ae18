import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createLocalNotifications } from '../createLocalNotifications';

const mockScheduledIds = new Set();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async ({ identifier }) => mockScheduledIds.add(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledIds.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const REMINDER = { id: 'first', title: 'Shift', body: 'Starts soon', path: '/', at: 1000 };

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await createLocalNotifications().getPermission()).toBe(expectedPermission);
});

test('a new schedule replaces the previous one', async () => {
  const notifications = createLocalNotifications();
  await notifications.replaceScheduled([REMINDER]);
  await notifications.replaceScheduled([{ ...REMINDER, id: 'second' }]);
  expect([...mockScheduledIds]).toEqual(['second']);
});

test('clearAll also cancels a schedule that is still being written', async () => {
  const notifications = createLocalNotifications();
  await Promise.all([notifications.replaceScheduled([REMINDER]), notifications.clearAll()]);
  expect([...mockScheduledIds]).toEqual([]);
});

test('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { path: '/messages' } } } },
  });
  const handler = jest.fn();
  createLocalNotifications().onTap(handler);
  expect(handler).toHaveBeenCalledWith('/messages');
});

test.each([
  ['android', true],
  ['ios', false],
])('a foreground notification on %s has shouldPlaySound %s', async (os, shouldPlaySound) => {
  jest.replaceProperty(Platform, 'OS', os);
  createLocalNotifications();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldPlaySound });
});
