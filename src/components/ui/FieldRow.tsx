import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldRowProps {
  label: string;
  description?: string;
  error?: string;
  /** A read-only value. */
  value?: string;
  /** A control, such as a Switch or a ValueButton. */
  children?: ReactNode;
}

/** A Section row with a label on the left and a value or a control on the right. */
export function FieldRow({ label, description, error, value, children }: FieldRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <View style={[styles.row, isLargeText && styles.wrappingRow]}>
        <View style={[styles.labels, isLargeText && styles.wideLabels]}>
          <Text variant="label">{label}</Text>
          {description !== undefined && (
            <Text variant="detail" color="muted">
              {description}
            </Text>
          )}
        </View>
        <View style={[styles.controls, isLargeText && styles.wideControls]}>
          {value !== undefined && (
            <Text
              variant="label"
              color="muted"
              align={isLargeText ? undefined : 'right'}
              selectable
              style={styles.value}
            >
              {value}
            </Text>
          )}
          {children}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingVertical: spacing.xs },
  controls: { maxWidth: '66%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 1, paddingVertical: spacing.xs },
  wrappingRow: { flexWrap: 'wrap', paddingBottom: spacing.xs },
  // The basis leaves room for a switch, and wraps a value below the label.
  wideLabels: { flexBasis: '75%' },
  wideControls: { maxWidth: '100%', flexWrap: 'wrap' },
});
