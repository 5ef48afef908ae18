import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { useIsLargeText } from '@/styles/useIsLargeText';

import { Text } from './Text';

interface FigureProps {
  value: string;
  caption: string;
  color?: ColorName;
  align?: 'right';
}

/** A large number with its caption. Screen readers hear "value caption". */
export function Figure({ value, caption, color, align }: FigureProps): ReactNode {
  // At large text sizes the figures of a row wrap, and each starts its own line.
  const textAlign = useIsLargeText() ? undefined : align;
  return (
    <View accessible aria-label={`${value} ${caption}`} style={styles.figure}>
      <Text variant="figure" color={color} align={textAlign} tabular maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      <Text variant="detail" color="muted" align={textAlign}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexShrink: 1 } });
