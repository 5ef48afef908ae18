import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '@/styles/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueButtonProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** Shows a field's current value and opens its picker. Screen readers hear "label, value". */
export function ValueButton({ label, value, onPress }: ValueButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={`${label}, ${value}`} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Text variant="title" color="primary" align="center">
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TARGET_SIZE, flexShrink: 1, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.cell,
    backgroundColor: colors.primarySoft,
  },
}));
