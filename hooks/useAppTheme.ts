import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { AppTheme } from '@/constants';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns a hook that gives the current theme's style sheet. `createStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets: (Styles | undefined)[] = [];
  return function useStyles(): Styles {
    const theme = useAppTheme();
    const themeIndex = Number(theme.dark) + 2 * Number(theme.hasLargeText);
    return (styleSheets[themeIndex] ??= StyleSheet.create(createStyles(theme)));
  };
}
