import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { createStyles, useColors } from '@/styles/theme';
import { radius } from '@/styles/tokens';

const WIDTH = 280;
const HEIGHT = 140;
const AXIS_Y = HEIGHT / 2;
const FENCE_RADIUS = 50;
const CENTER_X = 60;
const USER_X = 256;
const LABEL_WIDTH = 100;

/** Not to scale, and decorative: the text below it gives the same figures. */
export function GeofenceDiagram(props: { radiusM: number; distanceM: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const labels = [
    {
      text: t('clock.location.meters', { distanceM: props.radiusM }),
      color: 'primary',
      x: CENTER_X,
      top: AXIS_Y + 16,
    },
    {
      text: t('clock.location.meters', { distanceM: props.distanceM }),
      color: 'text',
      x: (CENTER_X + FENCE_RADIUS + USER_X) / 2,
      top: AXIS_Y - 24,
    },
    { text: t('clock.location.you'), color: 'text', x: USER_X, top: AXIS_Y + 22 },
  ] as const;

  return (
    <View aria-hidden style={styles.panel}>
      <View>
        <Svg width={WIDTH} height={HEIGHT}>
          <Circle
            cx={CENTER_X}
            cy={AXIS_Y}
            r={FENCE_RADIUS}
            fill={colors.primarySoft}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
          <Line
            x1={CENTER_X}
            x2={USER_X}
            y1={AXIS_Y}
            y2={AXIS_Y}
            stroke={colors.muted}
            strokeWidth={1.5}
            strokeDasharray="3 5"
          />
          <Circle cx={CENTER_X} cy={AXIS_Y} r={7} fill={colors.primary} />
          <Circle cx={USER_X} cy={AXIS_Y} r={16} fill={colors.dangerSoft} />
          <Circle cx={USER_X} cy={AXIS_Y} r={7} fill={colors.danger} />
        </Svg>
        {labels.map(({ text, color, x, top }) => (
          <Text
            key={x}
            variant="detailStrong"
            color={color}
            align="center"
            maxFontSizeMultiplier={1}
            style={[styles.label, { top, left: x - LABEL_WIDTH / 2 }]}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  label: { position: 'absolute', width: LABEL_WIDTH },
}));
