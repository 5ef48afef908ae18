import NetInfo from '@react-native-community/netinfo';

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

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
