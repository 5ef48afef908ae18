import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

import { HeaderOverlap } from './HeaderOverlap';

/** The body of a screen of bounded length. Use GroupedList for a list that can grow. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyles.stack}>
      <HeaderOverlap />
      {children}
    </ScrollView>
  );
}

export const contentStyles = StyleSheet.create({
  stack: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
