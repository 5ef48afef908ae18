import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '@/components/ui/Skeleton';
import { spacing } from '@/styles/tokens';

const BUBBLE_HEIGHTS = [80, 58, 58, 38];

export function MessageSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {BUBBLE_HEIGHTS.map((height, index) => (
        <View key={index} style={index % 2 === 0 && styles.outgoing}>
          <SkeletonBlock width="70%" height={height} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  outgoing: { alignItems: 'flex-end' },
});
