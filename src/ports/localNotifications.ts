export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  present(notification: LocalNotification): Promise<void>;
  /** Replaces everything scheduled before. `at` is by the phone's clock. */
  replaceScheduled(notifications: (LocalNotification & { at: number })[]): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscriber. */
  onTap(handler: (path: string) => void): () => void;
}
