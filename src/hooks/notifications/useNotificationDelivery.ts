import type { Notification } from '@larkshift/domain/notifications/notification';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { loadDeviceToken } from '@/services/deviceToken.service';
import { markNotificationsRead } from '@/services/notifications.service';

import { useIsAppVisible } from '../lock/useIsAppVisible';
import { useLockStatus } from '../lock/useLockStatus';
import { useSession } from '../session/useSession';
import { useDependencies } from '../useDependencies';
import { describeNotification } from './describeNotification';
import { getNotificationPath, openNotificationPath } from './notificationPaths';
import { useUnreadNotifications } from './useInbox';

function useDeviceRegistration(): void {
  const { pushGateway } = useDependencies();
  const { id, companyId } = useSession().employee;
  useEffect(() => {
    loadDeviceToken({ id, companyId })
      .then((token) => pushGateway.register(token))
      .catch((error: unknown) => console.warn('Registering the device token failed', error));
  }, [pushGateway, id, companyId]);
}

/** Returns the route on screen in the form of getNotificationPath, or null when none is visible. */
function useVisiblePath(): string | null {
  const pathname = usePathname();
  const { date } = useGlobalSearchParams<{ date?: string }>();
  if (!useIsAppVisible()) return null;
  return date ? `${pathname}?date=${date}` : pathname;
}

/** A notification counts as read once its subject is on screen, however the user got there. */
function useReadOnOpen(visiblePath: string | null): void {
  const { backend } = useDependencies();
  const joinedIds = useUnreadNotifications()
    .filter((notification) => getNotificationPath(notification) === visiblePath)
    .map(({ id }) => id)
    .join(' ');
  useEffect(() => {
    if (!joinedIds) return;
    // After a failure they stay unread, and the next visit repeats the write.
    markNotificationsRead(backend, joinedIds.split(' ')).catch(() => undefined);
  }, [backend, joinedIds]);
}

/** A tap that arrives while the app is locked opens its subject after the unlock. */
function useOpenOnTap(): void {
  const { localNotifications } = useDependencies();
  const isUnlocked = useLockStatus() === 'unlocked';
  const pendingPathRef = useRef<string | null>(null);

  const openPendingPath = useEffectEvent(() => {
    if (!isUnlocked || pendingPathRef.current === null) return;
    openNotificationPath(pendingPathRef.current);
    pendingPathRef.current = null;
  });
  useEffect(() => openPendingPath(), [isUnlocked]);
  useEffect(
    () =>
      localNotifications.onTap((path) => {
        pendingPathRef.current = path;
        openPendingPath();
      }),
    [localNotifications],
  );
}

/** Presents each new notification through the system, and opens the subject of a tapped one. */
export function useNotificationDelivery(): void {
  const { t } = useTranslation();
  const { pushGateway, localNotifications } = useDependencies();
  const visiblePath = useVisiblePath();
  useDeviceRegistration();
  useReadOnOpen(visiblePath);
  useOpenOnTap();

  const presentNotification = useEffectEvent((notification: Notification) => {
    const { id, content } = notification;
    const path = getNotificationPath(notification);
    if (content.type === 'message_received' && path === visiblePath) return;
    localNotifications
      .present({ id, path, ...describeNotification(t, content) })
      .catch((error: unknown) => console.warn('Presenting a notification failed', error));
  });
  useEffect(
    () => pushGateway.onMessage((notification) => presentNotification(notification)),
    [pushGateway],
  );
}
