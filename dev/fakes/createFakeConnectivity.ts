import type { Connectivity } from '@/ports/connectivity';

export interface FakeConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  let isCurrentlyOnline = true;
  const listeners = new Set<() => void>();
  return {
    isOnline: () => isCurrentlyOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener());
    },
  };
}
