import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

/** Wraps badges and short texts over as many lines as they need. Takes no space when empty. */
export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).length > 0 && <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
