import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { SecureStorage } from '@/ports/secureStorage';

import { createChunkedStorage } from './createChunkedStorage';

declare module 'firebase/auth' {
  // Exported by the SDK's React Native build, but absent from the types that TypeScript resolves.
  export function getReactNativePersistence(storage: SecureStorage): Persistence;
}

export function createSecurePersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence(createChunkedStorage(secureStorage));
}
