import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, useColors } from '@/styles/theme';
import { CONTROL_HEIGHT, MAX_FONT_SCALE, radius, spacing, typography } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  icon?: IconName;
  /** An IconButton after the text. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bordered input of a TextField or a SearchField. `label` is for screen readers only. */
export function InputBox({
  label,
  icon,
  trailing,
  isInvalid = false,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.box,
        Boolean(trailing) && styles.withTrailing,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && !isLargeText && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && [styles.multiline, isLargeText && styles.tallMultiline],
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  withTrailing: { paddingRight: spacing.xs },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 0,
    fontSize: typography.label.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 88, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  tallMultiline: { minHeight: 150 },
}));
