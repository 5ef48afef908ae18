import { MINUTE_MS } from '@larkshift/domain/time/durations';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '../useDependencies';

/** After a longer absence the user may no longer intend to clock in. */
const MAX_SETTINGS_VISIT_MS = 2 * MINUTE_MS;

/** Returns the function that opens the phone's settings. `onReturn` runs when the user comes back. */
export function useLocationSettings(onReturn: () => void): () => void {
  const { openSettings, getDeviceTime } = useDependencies();
  const openedAt = useRef(-Infinity);

  const handleForeground = useEffectEvent(() => {
    if (getDeviceTime() - openedAt.current < MAX_SETTINGS_VISIT_MS) onReturn();
    openedAt.current = -Infinity;
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);

  return () => {
    openedAt.current = getDeviceTime();
    void openSettings();
  };
}
