import { type ReactNode, useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLockStatus } from '@/hooks/lock/useLockStatus';
import { createStyles } from '@/styles/theme';

interface SheetModalProps {
  onClose: () => void;
  children: ReactNode;
}

/** The window and the backdrop of a Sheet. It hides its content while the app is locked. */
export function SheetModal({ onClose, children }: SheetModalProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A Modal has its own window, which BiometricGate cannot hide.
  const lockStatus = useLockStatus();
  const isLocked = lockStatus === 'locked';
  const [hasBeenPresented, setHasBeenPresented] = useState(!isLocked);
  if (!isLocked && !hasBeenPresented) setHasBeenPresented(true);
  // On iOS, hiding a Modal that presents a picker dismisses only the picker, and the Modal goes on
  // blocking touches. It stays presented there, empty and beneath LockOverlay.
  const isVisible = Platform.OS === 'ios' ? hasBeenPresented : !isLocked;
  // With the keyboard open, a tap outside means to hide it; closing would lose the typed text.
  const handleBackdropPress = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {!isLocked && (
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home bar, so it may overlap the padding that clears it.
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.backdrop, lockStatus === 'concealed' && styles.hidden]}
        >
          {/* Screen readers skip the backdrop, since every sheet has a button that closes it. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      )}
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  hidden: { opacity: 0 },
}));
