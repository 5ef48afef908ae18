import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { Backend } from '@/ports/backend';

interface BackendSettings {
  options: FirebaseOptions;
  persistence: Persistence;
  region?: string;
  appName?: string;
}

export function createBackend({ options, persistence, region, appName }: BackendSettings): Backend {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, region),
  };
}
