import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useLockStatus } from './useLockStatus';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True when the user can see the content: the app is in the foreground and unlocked. */
export function useIsAppVisible(): boolean {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  return useLockStatus() === 'unlocked' && !isInBackground;
}
