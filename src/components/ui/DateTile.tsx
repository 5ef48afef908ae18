import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/time/useFormatters';
import { ICON_TILE_SIZE } from '@/styles/tokens';

import { Text } from './Text';

export function DateTile({ date, isToday }: { date: string; isToday?: boolean }): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <View style={styles.tile}>
      <Text variant="caption" color={isToday ? 'primary' : 'muted'} maxFontSizeMultiplier={1.4}>
        {formatDate(date, 'weekday').toUpperCase()}
      </Text>
      <Text
        variant="button"
        color={isToday ? 'primary' : 'text'}
        tabular
        maxFontSizeMultiplier={1.4}
      >
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { minWidth: ICON_TILE_SIZE, alignItems: 'center' } });
