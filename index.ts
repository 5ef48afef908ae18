import { createBackend } from '@/adapters/createBackend';
import { createPhoneDevice } from '@/adapters/createPhoneDevice';
import { createPushGateway } from '@/adapters/createPushGateway';
import { createSecurePersistence } from '@/adapters/createSecurePersistence';
import { readFirebaseOptions } from '@/adapters/readFirebaseOptions';
import { secureStorage } from '@/adapters/secureStorage';
import { registerApp } from '@/registerApp';

const backend = createBackend({
  options: readFirebaseOptions(),
  persistence: createSecurePersistence(secureStorage),
});

registerApp({ ...createPhoneDevice(), backend, pushGateway: createPushGateway(backend) });
