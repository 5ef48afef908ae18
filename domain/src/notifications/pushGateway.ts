import type { DeviceToken, Notification } from './notification';

/** The receiving side of the push channel, used by the app. */
export interface PushGateway {
  register(token: DeviceToken): Promise<void>;
  /** Calls `handler` once per new notification of the signed-in user. Returns the unsubscriber. */
  onMessage(handler: (notification: Notification) => void): () => void;
}

/** The sending side. A notification commits with `writer`, together with the change it reports. */
export interface PushSender<Writer> {
  send(writer: Writer, notification: Omit<Notification, 'readAt'>): void;
}
