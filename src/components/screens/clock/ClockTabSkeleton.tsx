import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { useButtonDiameters } from './useButtonDiameters';

/** Has the heights of TimerCard and SelectionCards, so that the button appears over its placeholder. */
export function ClockTabSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const diameter = useButtonDiameters().primary;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <Card style={styles.timerCard}>
        <SkeletonBlock width={72} height={24} />
        <SkeletonBlock width="60%" height={46} />
        <SkeletonBlock width="28%" height={10} />
        <SkeletonBlock height={10} />
      </Card>
      <Card style={styles.selectionCard}>
        <SkeletonBlock width="45%" />
      </Card>
      <View style={[styles.button, { width: diameter, height: diameter }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.md },
  timerCard: { height: 188, alignItems: 'center', justifyContent: 'space-between' },
  selectionCard: { height: 57, justifyContent: 'center' },
  button: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.mutedSoft,
  },
}));
