import type { PushSender } from '@larkshift/domain/notifications/pushGateway';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, type RecordWriter } from '../core/collections';

export function createFirestorePushSender(db: Firestore): PushSender<RecordWriter> {
  return {
    send(writer, notification) {
      const reference = getCollection(db, 'notifications').doc(notification.id);
      writer.set(reference, { ...notification, readAt: null });
    },
  };
}
