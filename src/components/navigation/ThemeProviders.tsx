import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { useColors, useIsDarkMode } from '@/styles/theme';

/** Applies the color tokens to react-native-paper and to the navigators. */
export function ThemeProviders({ children }: { children: ReactNode }): ReactNode {
  const isDarkMode = useIsDarkMode();
  const colors = useColors();

  const { paperTheme, navigationTheme } = useMemo(() => {
    const { primary, background, surface, text, border, alertFill } = colors;
    const paperBase = isDarkMode ? MD3DarkTheme : MD3LightTheme;
    return {
      paperTheme: {
        ...paperBase,
        colors: { ...paperBase.colors, primary, background, surface, onSurface: text },
      },
      navigationTheme: {
        ...(isDarkMode ? DarkTheme : DefaultTheme),
        colors: { primary, background, card: background, text, border, notification: alertFill },
      },
    };
  }, [colors, isDarkMode]);

  return (
    <PaperProvider theme={paperTheme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
