import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useColors } from '@/styles/theme';

interface HeaderGradientProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The blue area at the top of a screen. It keeps the status bar light while it is visible. */
export function HeaderGradient({ style, children }: HeaderGradientProps): ReactNode {
  const colors = useColors();
  const isFocused = useIsFocused();
  return (
    <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={style}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}
