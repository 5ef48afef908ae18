import { useIsShortScreen } from '@/styles/useIsShortScreen';

const FULL_DIAMETERS = { primary: 160, secondary: 118 };
/** Leaves room for the offline banner above the tab bar. */
const COMPACT_DIAMETERS = { primary: 128, secondary: 112 };

/** The diameters exclude the ring around each button. */
export function useButtonDiameters(): typeof FULL_DIAMETERS {
  return useIsShortScreen() ? COMPACT_DIAMETERS : FULL_DIAMETERS;
}
