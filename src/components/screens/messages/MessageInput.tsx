import type { ReactNode } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';

import { createStyles, useColors } from '@/styles/theme';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, spacing, typography } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

const MAX_HEIGHT = 132;

interface MessageInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Grows with its text up to MAX_HEIGHT, and then scrolls. */
export function MessageInput({ label, value, onChange }: MessageInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  // A multiline input does not always shrink back to one line when its text is cleared.
  const extraScale = useWindowDimensions().fontScale - 1;
  const emptyHeight = MIN_TARGET_SIZE + extraScale * typography.label.lineHeight;
  // At large text sizes the placeholder may need a second line.
  const hasFixedHeight = !useIsLargeText() && value === '';
  return (
    <TextInput
      multiline
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      value={value}
      onChangeText={onChange}
      style={[styles.input, hasFixedHeight && { height: emptyHeight }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.surface,
    fontSize: typography.label.fontSize,
    color: colors.text,
  },
}));
