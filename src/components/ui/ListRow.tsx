import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

import { Icon } from './Icon';
import { Text } from './Text';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** An IconTile, an Avatar or a DateTile. */
  leading?: ReactNode;
  /** Shown under the subtitle, such as badges. */
  children?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  showsChevron?: boolean;
  /** Defaults to the title, subtitle and value. Pass it when a badge adds meaning. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  children,
  value,
  trailing,
  onPress,
  showsChevron = onPress !== undefined,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  role = 'button',
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text color="muted" tabular style={!isLargeText && styles.trailingValue}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      <View style={[styles.body, isLargeText && styles.wrappingBody]}>
        <View style={[styles.texts, isLargeText && styles.wideTexts]}>
          <Text variant="title" color={titleColor}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="detail" color="muted">
              {subtitle}
            </Text>
          )}
          {isLargeText && valueText}
          {children}
        </View>
        {!isLargeText && valueText}
        {trailing}
      </View>
      {showsChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.mutedSoft },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
  trailingValue: { maxWidth: '60%', textAlign: 'right' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  wrappingBody: { flexWrap: 'wrap' },
  // The basis leaves room for a switch or a checkmark, and wraps a badge below the texts.
  wideTexts: { flexBasis: '70%' },
}));
