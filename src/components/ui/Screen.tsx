import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/styles/tokens';

import { OfflineNoticeScope } from './OfflineNoticeScope';
import { PinnedFooter } from './PinnedFooter';

interface ScreenProps {
  title: string;
  /** An IconButton or a TextButton for the right of the navigation bar. */
  action?: ReactNode;
  /** Buttons that stay at the bottom. */
  footer?: ReactNode;
  showsOfflineNotice?: boolean;
  /** A ScrollContent or a GroupedList. */
  children: ReactNode;
}

/** A pushed screen under the native stack header. */
export function Screen({
  title,
  action,
  footer,
  showsOfflineNotice = true,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <Stack.Screen options={{ title, headerRight: action ? () => action : undefined }} />
      <OfflineNoticeScope showsNotice={showsOfflineNotice}>
        <View style={styles.body}>{children}</View>
      </OfflineNoticeScope>
      {footer && <PinnedFooter>{footer}</PinnedFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flex: 1, paddingTop: spacing.xs },
});
