import { type ReactNode, useRef, useState } from 'react';
import {
  type LayoutRectangle,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';

import { createStyles } from '@/styles/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '@/styles/tokens';

import { OVERFLOW_HINT_WIDTH, OverflowHint } from './OverflowHint';
import { type RadioGroupProps, RadioOptions } from './RadioOptions';
import { Text } from './Text';

const GUTTER = spacing.lg;

/** A single choice that scrolls sideways, across the screen's gutters. */
export function ChipGroup<Value>(props: RadioGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const screenWidth = useWindowDimensions().width;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const chipLayouts = useRef(new Map<Value, LayoutRectangle>());
  const [overflowsLeft, setOverflowsLeft] = useState(false);
  const [overflowsRight, setOverflowsRight] = useState(false);

  const updateOverflow = (contentWidth: number): void => {
    setOverflowsLeft(scrollOffset.current > GUTTER);
    setOverflowsRight(contentWidth - scrollOffset.current - screenWidth > GUTTER);
  };
  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    scrollOffset.current = nativeEvent.contentOffset.x;
    updateOverflow(nativeEvent.contentSize.width);
  };
  const revealChip = (value: Value, animated: boolean): void => {
    const layout = chipLayouts.current.get(value);
    if (!layout) return;
    const minOffset = layout.x + layout.width + OVERFLOW_HINT_WIDTH - screenWidth;
    const maxOffset = Math.max(0, layout.x - OVERFLOW_HINT_WIDTH);
    const x = Math.min(Math.max(scrollOffset.current, minOffset), maxOffset);
    if (x !== scrollOffset.current) scrollViewRef.current?.scrollTo({ x, animated });
  };
  const handleChipLayout = (value: Value, layout: LayoutRectangle): void => {
    chipLayouts.current.set(value, layout);
    // A chip that is selected from the start, as by a link, may lie beyond the screen's edge.
    if (value === props.value) revealChip(value, false);
  };

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={updateOverflow}
        contentContainerStyle={styles.chips}
      >
        <RadioOptions
          {...props}
          optionStyle={styles.target}
          onOptionLayout={handleChipLayout}
          onChange={(value) => {
            revealChip(value, true);
            props.onChange(value);
          }}
          renderLabel={(label, isSelected) => (
            <View style={[styles.chip, isSelected && styles.selected]}>
              <Text color={isSelected ? 'onFill' : 'text'}>{label}</Text>
            </View>
          )}
        />
      </ScrollView>
      {overflowsLeft && <OverflowHint edge="left" />}
      {overflowsRight && <OverflowHint edge="right" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { marginHorizontal: -GUTTER, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: spacing.xs },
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
