import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text variant="detail" color="danger" role="alert" aria-live="polite" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { paddingVertical: spacing.xs } });
