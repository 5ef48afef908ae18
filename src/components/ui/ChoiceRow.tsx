import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'showsChevron' | 'aria-checked'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      showsChevron={false}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'muted'}
          size={24}
        />
      }
    />
  );
}
