import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';

import { fontFamilies, maxFontScales, typeScale } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

const MAX_DISPLAYED_COUNT = 99;
const SIZE = 18;

interface BadgeProps {
  /** Nothing is rendered for 0. */
  count: number;
  style?: StyleProp<TextStyle>;
}

export function Badge({ count, style }: BadgeProps): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <PaperBadge size={SIZE} maxFontSizeMultiplier={maxFontScales.navigation} style={[styles.badge, style]}>
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </PaperBadge>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    ...typeScale.labelMedium,
    alignSelf: 'center',
    paddingHorizontal: 5,
    backgroundColor: colors.secondary,
    color: colors.onSecondary,
    fontFamily: fontFamilies.bold,
    lineHeight: SIZE,
  },
}));
