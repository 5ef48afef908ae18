import type { ReactNode } from 'react';
import type { LayoutChangeEvent, StyleProp, ViewStyle } from 'react-native';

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
  onSelectedOptionLayout?: (event: LayoutChangeEvent) => void;
}

/** The radio buttons of a ChipGroup or a SegmentedControl, which supplies the radiogroup. */
export function RadioOptions<Value>({
  options,
  value,
  onChange,
  renderLabel,
  optionStyle,
  onSelectedOptionLayout,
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
        onLayout={isSelected ? onSelectedOptionLayout : undefined}
        style={optionStyle}
      >
        {renderLabel(option.label, isSelected)}
      </Touchable>
    );
  });
}
