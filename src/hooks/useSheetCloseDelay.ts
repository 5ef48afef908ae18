import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** Longer than the animation that dismisses a sheet, a system picker or a modal screen. */
const SHEET_CLOSE_DELAY_MS = 500;

/**
 * iOS ignores a presentation or a dismissal that starts while another is animating, and an
 * unmounted Modal emits no onDismiss. The returned function runs `action` after that animation on
 * iOS, and at once elsewhere. A later call or an unmount cancels a pending `action`.
 */
export function useSheetCloseDelay(): (action: () => void) => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return useCallback((action) => {
    clearTimeout(timer.current);
    if (Platform.OS === 'ios') timer.current = setTimeout(action, SHEET_CLOSE_DELAY_MS);
    else action();
  }, []);
}
