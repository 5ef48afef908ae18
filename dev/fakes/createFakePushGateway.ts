import type { PushGateway } from '@larkshift/domain/notifications/pushGateway';

import type { Backend } from '@/ports/backend';

export function createFakePushGateway(_backend: Backend): PushGateway {
  return { register: async () => undefined, onMessage: () => () => undefined };
}
