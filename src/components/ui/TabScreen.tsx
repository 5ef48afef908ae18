import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/styles/tokens';

import { HeaderGradient } from './HeaderGradient';
import { HasBlueHeaderContext } from './HeaderOverlap';
import { OfflineNoticeScope } from './OfflineNoticeScope';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /** The line above the title. */
  eyebrow?: string;
  /** The line below the title. */
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  showsOfflineNotice?: boolean;
  /** A ScrollContent or a GroupedList. Its first element must be a card, as it overlaps the header. */
  children: ReactNode;
}

export function TabScreen({
  title,
  eyebrow,
  subtitle,
  leading,
  actions,
  showsOfflineNotice = true,
  children,
}: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const lineProps = {
    color: 'onHeader',
    numberOfLines: leading ? 3 : 1,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <View style={styles.screen}>
      <HeaderGradient style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        {leading}
        <View style={styles.titles}>
          {eyebrow !== undefined && <Text {...lineProps}>{eyebrow}</Text>}
          <Text variant={leading ? 'heading' : 'header'} role="heading" {...lineProps}>
            {title}
          </Text>
          {subtitle !== undefined && <Text {...lineProps}>{subtitle}</Text>}
        </View>
        {actions}
      </HeaderGradient>
      <OfflineNoticeScope showsNotice={showsOfflineNotice}>
        <View style={styles.body}>
          <HasBlueHeaderContext value>{children}</HasBlueHeaderContext>
        </View>
      </OfflineNoticeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, minHeight: 55, justifyContent: 'center' },
  body: { flex: 1 },
});
