import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { maxFontScales, radius } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  /** Nothing is rendered for 0. */
  count: number;
  style?: StyleProp<TextStyle>;
}

export function Badge({ count, style }: BadgeProps): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <Text
      variant="labelMedium"
      weight="bold"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.navigation}
      style={[styles.badge, style]}
    >
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignSelf: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.secondary,
    color: colors.onSecondary,
    lineHeight: 18,
  },
}));
