import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from './useDependencies';

/** Passes connectivity and foreground changes to Firestore and react-query, which get neither. */
export function useNetworkSync(): void {
  const { backend, connectivity } = useDependencies();

  useEffect(() => {
    let isNetworkEnabled = true;
    const applyConnectivity = (): void => {
      const isOnline = connectivity.isOnline();
      onlineManager.setOnline(isOnline);
      // enableNetwork on an enabled client opens a second stream, which stalls or breaks the client.
      if (isOnline === isNetworkEnabled) return;
      isNetworkEnabled = isOnline;
      // Enabling the network resets Firestore's reconnect backoff, which grows to 60 s.
      void (isOnline ? enableNetwork(backend.db) : disableNetwork(backend.db));
    };
    applyConnectivity();
    return connectivity.subscribe(applyConnectivity);
  }, [backend, connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
