import { FUNCTIONS_REGION } from '@larkshift/domain/records/functionsRegion';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { Backend } from '@/ports/backend';

interface BackendSettings {
  options: FirebaseOptions;
  persistence: Persistence;
}

export function createBackend({ options, persistence }: BackendSettings): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
