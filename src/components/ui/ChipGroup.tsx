import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '@/styles/tokens';

import type { Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice that scrolls sideways, across the screen's gutters. */
export function ChipGroup<Value>({ options, value, onChange }: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const screenWidth = useWindowDimensions().width;
  const scrollViewRef = useRef<ScrollView>(null);
  // A chip that is selected from the start, as by a link, may lie beyond the screen's edge.
  const revealChip = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const x = layout.x + layout.width + spacing.xxxl - screenWidth;
    if (x > 0) scrollViewRef.current?.scrollTo({ x, animated: false });
  };
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={isSelected ? revealChip : undefined}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <Text color={isSelected ? 'onFill' : 'text'}>{option.label}</Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
