import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '@/ports/connectivity';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a third-party address on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener(({ isConnected }) => {
    // null means unknown, which must not stop the app from trying.
    isOnline = isConnected !== false;
    listeners.forEach((listener) => listener());
  });
  // iOS reports no change that happens in the background, so isOnline could stay false for good.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
