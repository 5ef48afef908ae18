import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { CARD_SHADOW, MIN_TARGET_SIZE, radius, spacing } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

import { type RadioGroupProps, RadioOptions } from './RadioOptions';
import { Text } from './Text';

export function SegmentedControl<Value>(props: RadioGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" style={styles.track}>
      <RadioOptions
        {...props}
        optionStyle={[styles.target, !isLargeText && styles.equalWidth]}
        renderLabel={(label, isSelected) => (
          <View style={[styles.segment, isSelected && styles.selected]}>
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'muted'} align="center">
              {label}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.mutedSoft,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: CARD_SHADOW },
}));
