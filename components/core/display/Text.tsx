import { mapValues } from 'es-toolkit';
import { memo, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import {
  fontFamilies,
  type FontWeight,
  MAX_SCALED_FONT_SIZE,
  type TextVariant,
  type Tone,
  typeScale,
} from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { unpositionedStyle } from '../layout/unpositionedStyle';
import { MaxFontScaleContext } from './MaxFontScaleContext';
import { type BaseTextProps, renderText } from './renderText';

/** `accent` is the gold of selection and totals. */
export type ContentColor = 'default' | 'subtle' | 'muted' | 'link' | 'accent' | Tone;

interface TextProps extends BaseTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for quantities, prices, times and codes. */
  isTabular?: boolean;
}

export const Text = memo(function Text({
  variant = 'bodyMedium',
  color = 'default',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colorStyles = useContentColorStyles();
  return renderText({
    maxFontSizeMultiplier: Math.min(use(MaxFontScaleContext), maxScalesByVariant[variant]),
    ...textProps,
    style: [
      unpositionedStyle,
      variantStyles[variant],
      colorStyles[color],
      weight && weightStyles[weight],
      align && styles[align],
      isTabular && styles.tabular,
      style,
    ],
  });
});

export const useContentColorStyles = createThemedStyles(({ colors, tones }) => ({
  default: { color: colors.onSurface },
  subtle: { color: colors.onSurfaceVariant },
  muted: { color: colors.onSurfaceMuted },
  link: { color: colors.primary },
  accent: { color: colors.secondary },
  ...mapValues(tones, (tone) => ({ color: tone.text })),
}));

const maxScalesByVariant = mapValues(typeScale, ({ fontSize }) =>
  Math.max(1, MAX_SCALED_FONT_SIZE / fontSize),
);

const variantStyles = StyleSheet.create({
  ...typeScale,
  labelSmall: { ...typeScale.labelSmall, textTransform: 'uppercase' },
});

const weightStyles = StyleSheet.create(mapValues(fontFamilies, (fontFamily) => ({ fontFamily })));

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
