import { SECOND_MS } from '@larkshift/domain/time/durations';
import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { useServerClock } from '../time/useCurrentTime';

/**
 * Derives a number from server time, and renders only when that number changes. It samples the
 * time each intervalMs while its screen is focused, and not at all otherwise.
 */
export function useLiveValue(derive: (now: number) => number, intervalMs = SECOND_MS): number {
  const getNow = useServerClock();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onSample: () => void) => {
      const timer = isFocused ? setInterval(onSample, intervalMs) : undefined;
      return () => clearInterval(timer);
    },
    [isFocused, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => derive(getNow()));
}
