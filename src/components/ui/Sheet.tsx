import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLockStatus } from '@/hooks/lock/useLockStatus';
import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Text } from './Text';

interface SheetProps {
  title?: string;
  onClose: () => void;
  /** Uses the screen background, for content made of Sections and text fields. */
  isGrouped?: boolean;
  /** Keeps the height constant while a search changes the content. */
  isTall?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({ title, onClose, isGrouped, isTall, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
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
          style={[styles.backdrop, lockStatus === 'concealed' && styles.hidden]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, isGrouped && styles.grouped, isTall && styles.tall]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {title !== undefined && (
                <Text variant="heading" role="heading">
                  {title}
                </Text>
              )}
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      )}
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  hidden: { opacity: 0 },
  sheet: {
    maxHeight: '88%',
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.switchTrack,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  grouped: { backgroundColor: colors.background },
  tall: { height: '88%' },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xxl },
}));
