import { MAX_RADIUS_M } from '@larkshift/domain/company/center';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { createStyles, useColors } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

const HEIGHT = 168;
/** Wider than any phone; the card clips the rest. */
const WIDTH = 800;
const MIN_CIRCLE_RADIUS = 36;
const MAX_CIRCLE_RADIUS = 72;
const GRID_SPACING_M = 100;

function buildGridPath(gridSpacing: number): string {
  let path = '';
  for (let offset = 0; offset <= WIDTH / 2; offset += gridSpacing) {
    for (const position of [offset, -offset]) {
      path += `M${position} ${-HEIGHT / 2}v${HEIGHT}M${-WIDTH / 2} ${position}h${WIDTH}`;
    }
  }
  return path;
}

/** The geofence on a grid that is drawn to the same scale, in place of a map. */
export function RadiusDrawing({ radiusM }: { radiusM: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const circleRadius =
    MIN_CIRCLE_RADIUS + (MAX_CIRCLE_RADIUS - MIN_CIRCLE_RADIUS) * Math.sqrt(radiusM / MAX_RADIUS_M);
  const gridPath = buildGridPath((GRID_SPACING_M * circleRadius) / radiusM);

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={gridPath} stroke={colors.border} />
        <Circle
          r={circleRadius}
          fill={colors.primarySoft}
          fillOpacity={0.85}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
        <Path d={`M0 0H${circleRadius}`} stroke={colors.primary} strokeDasharray="3 3" />
        <Circle r={6} fill={colors.primary} />
      </Svg>
      <Text variant="detailStrong" color="primary" maxFontSizeMultiplier={1} style={styles.radius}>
        {t('company.centers.meters', { value: radiusM })}
      </Text>
      <Text variant="badge" color="muted" maxFontSizeMultiplier={1.3} style={styles.scale}>
        {t('company.centers.gridScale')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: HEIGHT,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  radius: { marginTop: HEIGHT / 2 + spacing.sm },
  scale: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopRightRadius: radius.cell,
    backgroundColor: colors.surface,
  },
}));
