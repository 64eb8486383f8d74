import { configureFonts, type MD3Theme } from 'react-native-paper';

import { darkColors, darkTones, lightColors, lightTones, type ThemeColors, type ToneColors } from './colors';
import { fontFamilies, typeScale } from './typography';

export interface AppTheme extends MD3Theme {
  colors: ThemeColors;
  tones: ToneColors;
  borderWidth: number;
  /** `useBreakpoints`'s value, for style sheets. */
  hasLargeText: boolean;
}

const fonts: MD3Theme['fonts'] = {
  ...configureFonts({ config: typeScale }),
  default: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
};

/** Importing Paper's own MD3 themes would bundle the whole library, because its Babel plugin does not map them. */
const baseTheme = { version: 3, isV3: true, roundness: 4, animation: { scale: 1 }, fonts } as const;

export const darkTheme: AppTheme = {
  ...baseTheme,
  dark: true,
  colors: darkColors,
  tones: darkTones,
  borderWidth: 1,
  hasLargeText: false,
};

/** "Sunlight mode": higher contrast and heavier borders, for use outdoors. */
export const lightTheme: AppTheme = {
  ...baseTheme,
  dark: false,
  colors: lightColors,
  tones: lightTones,
  borderWidth: 1.5,
  hasLargeText: false,
};
