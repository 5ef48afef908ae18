import Constants from 'expo-constants';

import { createPhoneDevice } from '@/adapters/createPhoneDevice';
import { createSecurePersistence } from '@/adapters/createSecurePersistence';
import { secureStorage } from '@/adapters/secureStorage';
import { registerApp } from '@/registerApp';

import { createEmulatorBackend } from '../emulators/createEmulatorBackend';
import { EMULATOR_PORTS } from '../emulators/emulatorSettings';
import { createFakePushGateway } from '../fakes/createFakePushGateway';

const backend = createEmulatorBackend({
  // The emulators run on the machine that serves this bundle.
  host: Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1',
  ports: EMULATOR_PORTS.development,
  persistence: createSecurePersistence(secureStorage),
});

registerApp({ ...createPhoneDevice(), backend, pushGateway: createFakePushGateway(backend) });
