import type { ReactNode } from 'react';
import type { LayoutRectangle, StyleProp, ViewStyle } from 'react-native';

import type { Option } from './OptionSheet';
import { Touchable } from './Touchable';

export interface RadioGroupProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface RadioOptionsProps<Value> extends RadioGroupProps<Value> {
  renderLabel: (label: string, isSelected: boolean) => ReactNode;
  optionStyle: StyleProp<ViewStyle>;
  onOptionLayout?: (value: Value, layout: LayoutRectangle) => void;
}

/** The radio buttons of a ChipGroup or a SegmentedControl, which supplies the radiogroup. */
export function RadioOptions<Value>({
  options,
  value,
  onChange,
  renderLabel,
  optionStyle,
  onOptionLayout,
}: RadioOptionsProps<Value>): ReactNode {
  return options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        label={option.label}
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        onLayout={({ nativeEvent }) => onOptionLayout?.(option.value, nativeEvent.layout)}
        style={optionStyle}
      >
        {renderLabel(option.label, isSelected)}
      </Touchable>
    );
  });
}
