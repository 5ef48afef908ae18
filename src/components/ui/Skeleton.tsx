import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { ICON_TILE_SIZE, radius, spacing } from '@/styles/tokens';

import { Card } from './Card';
import { Section } from './Section';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 14 }: SkeletonBlockProps): ReactNode {
  return <View style={[useStyles().block, { width, height }]} />;
}

interface SkeletonProps {
  /** The height of the body of a summary card above the rows. Omit it for a plain list. */
  cardHeight?: number;
  rowCount?: number;
}

export function Skeleton({ cardHeight, rowCount = 5 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {cardHeight !== undefined && (
        <Card>
          <SkeletonBlock width="45%" height={24} />
          <SkeletonBlock height={cardHeight} />
        </Card>
      )}
      <Section>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} />
            <View style={styles.lines}>
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
        ))}
      </Section>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.md },
  block: { borderRadius: radius.cell, backgroundColor: colors.mutedSoft },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
