import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

interface InboxRowStatusProps {
  timeLabel: string;
  /** A dot or a count. Null when the row has been read. */
  unreadMark: ReactNode;
}

/** The `trailing` of a notification's or a thread's ListRow. */
export function InboxRowStatus({ timeLabel, unreadMark }: InboxRowStatusProps): ReactNode {
  return (
    <View style={useIsLargeText() ? styles.line : styles.column}>
      <Text variant="detail" color={unreadMark ? 'primary' : 'muted'} tabular>
        {timeLabel}
      </Text>
      {unreadMark}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.xs, paddingTop: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
