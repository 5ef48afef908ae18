import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/styles/colors';
import { useColors } from '@/styles/theme';
import { ICON_TILE_SIZE, radius } from '@/styles/tokens';

import { Text } from './Text';

const TONES: Tone[] = ['primary', 'info', 'warning', 'success'];

function getInitials(fullName: string): string {
  const words = fullName.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

/** The same name gets the same tone on every screen. */
function selectTone(fullName: string): Tone {
  const codeSum = [...fullName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[codeSum % TONES.length] ?? 'primary';
}

export function Avatar({ fullName, isLarge }: { fullName: string; isLarge?: boolean }): ReactNode {
  const colors = useColors();
  const tone = selectTone(fullName);
  const fill = isLarge ? 'onHeader' : (`${tone}Soft` as const);
  return (
    <View
      aria-hidden
      style={[styles.avatar, isLarge && styles.large, { backgroundColor: colors[fill] }]}
    >
      <Text
        variant={isLarge ? 'heading' : 'detailStrong'}
        color={isLarge ? 'headerStart' : tone}
        maxFontSizeMultiplier={1}
      >
        {getInitials(fullName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  large: { width: 60, height: 60 },
});
