import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { createStyles } from '@/styles/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_DISPLAYED_COUNT = 9;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws the translucent disc used on a tab's blue header. */
  isOnHeader?: boolean;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOnHeader = false,
  color = isOnHeader ? 'onHeader' : 'primary',
  count = 0,
  disabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isOnHeader && styles.disc]}
    >
      <Icon name={icon} size={22} color={disabled ? 'border' : color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: { backgroundColor: colors.headerControl },
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.alertFill,
  },
}));
