import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '@/constants';
import { useDocumentColorScheme } from '@/hooks/useBrowserPage';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { logError } from '@/lib/logError';
import { useSettingsStore } from '@/store/settings';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useSettingsStore((settings) => settings.theme === 'dark');
  const { hasLargeText } = useBreakpoints();
  const theme = useMemo(
    () => ({ ...(isDark ? darkTheme : lightTheme), hasLargeText }),
    [isDark, hasLargeText],
  );
  const { background } = theme.colors;
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);

  useDocumentColorScheme(isDark ? 'dark' : 'light');
  useEffect(() => {
    setBackgroundColorAsync(background).catch(logError);
  }, [background]);

  return (
    <PaperThemeProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaperThemeProvider>
  );
}
