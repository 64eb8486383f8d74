import { mapValues } from 'es-toolkit';
import type { ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useAppTheme';

const contentColorRoles = {
  primary: 'onPrimaryContainer',
  secondary: 'onSurface',
  outlined: 'primary',
  text: 'primary',
  success: 'onTertiary',
  danger: 'onErrorContainer',
} as const;

export type ButtonVariant = keyof typeof contentColorRoles;

export function useButtonAppearance(variant: ButtonVariant): {
  containerStyle: ViewStyle;
  contentStyle: { color: string };
} {
  return { containerStyle: useStyles()[variant], contentStyle: useContentStyles()[variant] };
}

const useContentStyles = createThemedStyles(({ colors }) =>
  mapValues(contentColorRoles, (role) => ({ color: colors[role] })),
);

const useStyles = createThemedStyles(({ colors, borderWidth, dark: isDark }) => ({
  primary: { backgroundColor: colors.primaryContainer },
  secondary: {
    backgroundColor: colors.elevation.level3,
    borderWidth,
    borderColor: isDark ? colors.surfaceDisabled : colors.outline,
  },
  outlined: { borderWidth: 1.5, borderColor: colors.primaryContainer },
  text: {},
  success: { backgroundColor: colors.tertiary },
  danger: { backgroundColor: colors.errorContainer },
}));
