import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { createStyles } from '@/styles/theme';

/** Covers every screen, native modal screens included. Without children it is a blank cover. */
export function LockOverlay({ children }: { children: ReactNode }): ReactNode {
  const cover = <View style={useStyles().cover}>{children}</View>;

  // iOS cannot present a Modal over a modal screen. This overlay stays on top of the window.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{cover}</FullWindowOverlay>;

  // Android draws modal screens inside BiometricGate, which hides them without a cover.
  if (!children) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {cover}
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { flex: 1, backgroundColor: colors.background },
}));
