import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
// PaperProvider would add a second icon font to the bundle, for components that the app does not use.
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';

import { useColors, useIsDarkMode } from '@/styles/theme';

/** Applies the color tokens to react-native-paper and to the navigators. */
export function ThemeProviders({ children }: { children: ReactNode }): ReactNode {
  const isDarkMode = useIsDarkMode();
  const colors = useColors();
  const paperBase = usePaperTheme();

  const { paperTheme, navigationTheme } = useMemo(() => {
    const { primary, background, surface, text, border, alertFill } = colors;
    const paperColors = { primary, background, surface, onSurface: text, outlineVariant: border };
    return {
      paperTheme: {
        ...paperBase,
        dark: isDarkMode,
        colors: { ...paperBase.colors, ...paperColors },
      },
      navigationTheme: {
        ...(isDarkMode ? DarkTheme : DefaultTheme),
        colors: { primary, background, card: background, text, border, notification: alertFill },
      },
    };
  }, [colors, isDarkMode, paperBase]);

  return (
    <PaperThemeProvider theme={paperTheme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </PaperThemeProvider>
  );
}
