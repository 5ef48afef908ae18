import type { DeviceToken } from '@larkshift/domain/notifications/notification';
import type { PushGateway } from '@larkshift/domain/notifications/pushGateway';

import type { Backend } from '@/ports/backend';
import { type DeliveryLog, subscribeToNewNotifications } from '@/services/notifications.service';

interface FakePushGateway extends PushGateway {
  registeredTokens: DeviceToken[];
}

/** Delivers what the functions write to the emulator, and keeps its own state in memory. */
export function createFakePushGateway(backend: Backend): FakePushGateway {
  const registeredTokens: DeviceToken[] = [];
  const idsByEmployeeId = new Map<string, string[]>();
  const log: DeliveryLog = {
    readIds: async (employeeId) => idsByEmployeeId.get(employeeId) ?? [],
    writeIds: async (employeeId, ids) => void idsByEmployeeId.set(employeeId, ids),
  };
  return {
    registeredTokens,
    register: async (token) => void registeredTokens.push(token),
    onMessage: (handler) => subscribeToNewNotifications(backend, log, handler),
  };
}
