import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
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
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="title" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {value !== undefined && (
        <Text color="muted" align="right" tabular style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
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
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '50%' },
}));
