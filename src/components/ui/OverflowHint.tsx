import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/styles/theme';

import { Icon } from './Icon';

export const OVERFLOW_HINT_WIDTH = 44;

/** Fades the edge of a horizontal scroller into the screen's background, where content continues. */
export function OverflowHint({ edge }: { edge: 'left' | 'right' }): ReactNode {
  const { background } = useColors();
  const isLeft = edge === 'left';
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.6]}
      start={{ x: isLeft ? 1 : 0, y: 0 }}
      end={{ x: isLeft ? 0 : 1, y: 0 }}
      style={[styles.hint, styles[edge]]}
    >
      <Icon name={isLeft ? 'chevron-back' : 'chevron-forward'} size={16} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: OVERFLOW_HINT_WIDTH,
    justifyContent: 'center',
    paddingHorizontal: 2,
    pointerEvents: 'none',
  },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
});
