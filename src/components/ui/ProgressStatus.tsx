import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ProgressStatusProps {
  /** States the counts in words, such as "3 of 10 sent". */
  label: string;
  doneCount: number;
  totalCount: number;
}

export function ProgressStatus({ label, doneCount, totalCount }: ProgressStatusProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.status}>
      <ProgressBar segments={[{ value: doneCount, color: 'primary' }]} total={totalCount} />
      <Text variant="detail" color="muted" align="center" tabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm } });
