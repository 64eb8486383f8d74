import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memoize } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import type { IconName } from '@/constants';

import { unpositionedStyle } from '../layout/unpositionedStyle';
import { renderText } from './renderText';
import { type ContentColor, useContentColorStyles } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  style?: StyleProp<TextStyle>;
}

const getGlyphStyle = memoize(
  (fontSize: number) =>
    StyleSheet.create({ glyph: { fontFamily: MaterialIcons.getFontFamily(), fontSize, userSelect: 'none' } })
      .glyph,
);

/**
 * Decorative: the glyph is hidden from assistive technology, so its parent carries the name. The font loads
 * at start-up, so this skips the icon set's component, which checks for the font on every mount.
 */
export const Icon = memo(function Icon({ name, size = 24, color = 'subtle', style }: IconProps): ReactNode {
  const colorStyles = useContentColorStyles();
  return renderText({
    'aria-hidden': true,
    allowFontScaling: false,
    style: [unpositionedStyle, getGlyphStyle(size), colorStyles[color], style],
    children: String.fromCodePoint(Number(MaterialIcons.glyphMap[name])),
  });
});
