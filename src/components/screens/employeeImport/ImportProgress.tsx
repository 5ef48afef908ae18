import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Progress } from '@/services/employeeImport.service';
import { spacing } from '@/styles/tokens';

export function ImportProgress({
  label,
  progress,
}: {
  label: string;
  progress: Progress;
}): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      <ProgressBar
        total={progress.totalCount}
        segments={[{ value: progress.doneCount, color: 'primary' }]}
      />
      <Text variant="detail" color="muted" tabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
