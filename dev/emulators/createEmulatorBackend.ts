import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createBackend } from '@/adapters/createBackend';
import type { Backend } from '@/ports/backend';

import { type EmulatorPorts, PROJECT_ID } from './emulatorSettings';

interface EmulatorBackendSettings {
  host: string;
  ports: EmulatorPorts;
  persistence: Persistence;
}

export function createEmulatorBackend({
  host,
  ports,
  ...settings
}: EmulatorBackendSettings): Backend {
  const backend = createBackend({
    options: { projectId: PROJECT_ID, apiKey: 'demo-key' },
    ...settings,
  });
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.db, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
