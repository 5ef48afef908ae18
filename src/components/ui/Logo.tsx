import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { lightColors } from '@/styles/colors';

/** A sunrise that is also a clock face. It keeps its colors in dark mode. */
export function Logo({ size = 76 }: { size?: number }): ReactNode {
  const { surface, primary, warningFill } = lightColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 76 76" aria-hidden>
      <Rect width={76} height={76} rx={19} fill={surface} />
      <Path d="M16 47a22 22 0 0 1 44 0z" fill={primary} />
      <Path
        d="M38 32v11l8-4.5"
        fill="none"
        stroke={surface}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={19} y={53} width={38} height={5} rx={2.5} fill={warningFill} />
    </Svg>
  );
}
