import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, darkTones, lightColors, lightTones, type ThemeColors, type ToneColors } from './colors';
import { fontFamilies, typeScale } from './typography';

export interface AppTheme extends MD3Theme {
  colors: ThemeColors;
  tones: ToneColors;
  borderWidth: number;
}

const fonts: MD3Theme['fonts'] = {
  ...configureFonts({ config: typeScale }),
  default: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: darkColors,
  tones: darkTones,
  borderWidth: 1,
};

/** "Sunlight mode": higher contrast and heavier borders, for use outdoors. */
export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  fonts,
  colors: lightColors,
  tones: lightTones,
  borderWidth: 1.5,
};
