import { Platform } from 'react-native';
import type { MD3Theme } from 'react-native-paper';

type FontStyle = MD3Theme['fonts']['bodyLarge'];

function createFontFamily(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const fontFamilies = {
  regular: createFontFamily('Inter-Regular'),
  medium: createFontFamily('Inter-Medium'),
  semiBold: createFontFamily('Inter-SemiBold'),
  bold: createFontFamily('Inter-Bold'),
};
export type FontWeight = keyof typeof fontFamilies;

/** Each weight is its own family. `fontWeight` stays normal, or the platform would synthesise extra bold. */
function createFontStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing = 0,
): FontStyle {
  return { fontFamily: fontFamilies[weight], fontWeight: 'normal', fontSize, lineHeight, letterSpacing };
}

export const typeScale = {
  displayLarge: createFontStyle(56, 64, 'bold', -1.5),
  displayMedium: createFontStyle(48, 56, 'bold', -1.2),
  displaySmall: createFontStyle(40, 48, 'bold', -1),
  headlineLarge: createFontStyle(32, 40, 'bold', -0.7),
  headlineMedium: createFontStyle(28, 36, 'bold', -0.6),
  headlineSmall: createFontStyle(24, 32, 'bold', -0.5),
  titleLarge: createFontStyle(20, 28, 'semiBold', -0.3),
  titleMedium: createFontStyle(16, 22, 'bold', -0.1),
  titleSmall: createFontStyle(14, 20, 'semiBold'),
  bodyLarge: createFontStyle(16, 24, 'regular'),
  bodyMedium: createFontStyle(14, 20, 'regular'),
  bodySmall: createFontStyle(12, 16, 'regular'),
  labelLarge: createFontStyle(14, 20, 'semiBold'),
  labelMedium: createFontStyle(12, 16, 'semiBold'),
  labelSmall: createFontStyle(12, 16, 'bold', 1.2),
};
export type TextVariant = keyof typeof typeScale;

/** Limits on the system's font scale. Fixed bars grow less, so that the content between them keeps its space. */
export const maxFontScales = { content: 2, fixedBar: 1.3, screenTitle: 1.2, navigation: 1.1 };

/** Text is scaled up to this size and no further. */
export const MAX_SCALED_FONT_SIZE = 32;
