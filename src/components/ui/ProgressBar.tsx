import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { createStyles, useColors } from '@/styles/theme';
import { radius } from '@/styles/tokens';

export const PROGRESS_BAR_HEIGHT = 10;

interface ProgressBarProps {
  segments: { value: number; color: ColorName }[];
  /** The value of a full bar. Segments that exceed it are scaled to fit. */
  total: number;
}

/** Decorative: the figures that it draws must also be present as text. */
export function ProgressBar({ segments, total }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const filledValue = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);
  const scale = 100 / Math.max(total, filledValue);
  return (
    <View aria-hidden style={styles.track}>
      {visibleSegments.map(({ value, color }) => (
        <View key={color} style={{ width: `${value * scale}%`, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: PROGRESS_BAR_HEIGHT,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.mutedSoft,
  },
}));
