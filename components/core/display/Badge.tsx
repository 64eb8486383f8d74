import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { fontFamilies, maxFontScales, typeScale } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { renderText } from './renderText';

const MAX_DISPLAYED_COUNT = 99;
const SIZE = 18;

interface BadgeProps {
  /** Nothing is rendered for 0. */
  count: number;
  style?: StyleProp<TextStyle>;
}

/** Not Paper's badge, which would evaluate all of `Animated` before the first screen. */
export function Badge({ count, style }: BadgeProps): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return renderText({
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.navigation,
    style: [styles.badge, style],
    children: count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count,
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    ...typeScale.labelMedium,
    alignSelf: 'center',
    height: SIZE,
    minWidth: SIZE,
    paddingHorizontal: 5,
    borderRadius: SIZE / 2,
    overflow: 'hidden',
    backgroundColor: colors.secondary,
    color: colors.onSecondary,
    fontFamily: fontFamilies.bold,
    lineHeight: SIZE,
    textAlign: 'center',
    textAlignVertical: 'center',
  },
}));
