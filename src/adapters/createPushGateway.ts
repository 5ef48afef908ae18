import type { PushGateway } from '@larkshift/domain/notifications/pushGateway';
import { doc, setDoc } from 'firebase/firestore';
import { z } from 'zod';

import type { Backend } from '@/ports/backend';
import {
  getUserStorageKey,
  readStoredValue,
  type StoredValue,
  writeStoredValue,
} from '@/services/localStorage.service';
import { type DeliveryLog, subscribeToNewNotifications } from '@/services/notifications.service';

function getKnownIdsValue(employeeId: string): StoredValue<string[]> {
  const key = getUserStorageKey(employeeId, 'knownNotificationIds');
  return { key, version: 1, schema: z.array(z.string()) };
}

const STORED_DELIVERY_LOG: DeliveryLog = {
  readIds: async (employeeId) => (await readStoredValue(getKnownIdsValue(employeeId))) ?? [],
  writeIds: (employeeId, ids) => writeStoredValue(getKnownIdsValue(employeeId), ids),
};

/**
 * Receives through a Firestore listener, with no push vendor. A notification that is sent while
 * the app is closed arrives at the next launch.
 */
export function createPushGateway(backend: Backend): PushGateway {
  return {
    register: ({ id, ...fields }) => setDoc(doc(backend.db, 'deviceTokens', id), fields),
    onMessage: (handler) => subscribeToNewNotifications(backend, STORED_DELIVERY_LOG, handler),
  };
}
