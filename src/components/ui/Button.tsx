import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/styles/colors';
import { useColors } from '@/styles/theme';
import { CONTROL_HEIGHT, radius, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { fill: 'primary', text: 'onFill' },
  tinted: { fill: 'primarySoft', text: 'primary' },
  plain: { fill: null, text: 'primary' },
  danger: { fill: 'danger', text: 'onFill' },
  dangerTinted: { fill: 'dangerSoft', text: 'danger' },
  dangerPlain: { fill: 'surface', text: 'danger' },
  neutral: { fill: 'mutedSoft', text: 'muted' },
} satisfies Record<string, { fill: ColorName | null; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, text } = VARIANTS[disabled ? 'neutral' : variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} color={text} />}
      <Text variant="button" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
