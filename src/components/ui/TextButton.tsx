import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing, type TextVariant } from '@/styles/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
  /** The default suits a navigation bar, whose height is fixed. */
  maxFontSizeMultiplier?: number;
}

/** A text-only action for a navigation bar or a section header. */
export function TextButton({
  label,
  onPress,
  variant = 'label',
  maxFontSizeMultiplier = 1.4,
}: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Text
        variant={variant}
        color="primary"
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
