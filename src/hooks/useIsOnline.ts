import { useSyncExternalStore } from 'react';

import { useDependencies } from './useDependencies';

export function useIsOnline(): boolean {
  const { connectivity } = useDependencies();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
