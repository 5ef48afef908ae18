import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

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
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          {description !== undefined && (
            <Text variant="detail" color="muted">
              {description}
            </Text>
          )}
        </View>
        <View style={styles.controls}>
          {value !== undefined && (
            <Text variant="label" color="muted" align="right" selectable style={styles.value}>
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
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, paddingVertical: spacing.xs },
  controls: { maxWidth: '66%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 1, paddingVertical: spacing.xs },
});
