export type Tone = 'neutral' | 'info' | 'warning' | 'transit' | 'success' | 'danger';
export type ToneColors = Record<Tone, { text: string; fill: string }>;

/** Colours that are the same in both themes. */
export const fixedColors = {
  cobalt: '#0066FF',
  navy: '#0F131C',
  gold: '#F4C300',
  paleGold: '#FFE399',
  white: '#FFFFFF',
  ink: '#0A0E17',
  inkMuted: '#424656',
  cameraScrim: 'rgba(5, 7, 12, 0.6)',
} as const;

export const glowGradient = {
  colors: ['rgba(0, 102, 255, 0.38)', 'rgba(0, 60, 160, 0.12)', 'rgba(0, 60, 160, 0)'],
  locations: [0, 0.55, 1],
} as const;

/** Mid-tones, which stand out on the maps of both themes. */
const routeColors = ['#2F7BFF', '#E0569B', '#0E9F8E', '#D9730D', '#9A6BFF', '#5E9E1F', '#0E9BCB', '#E5484D'];

/** Distinguishes the routes of one list on a map. */
export function getRouteColor(index: number): string {
  return routeColors[index % routeColors.length] ?? fixedColors.cobalt;
}

/** Bar fills. The light theme's text colours are too dark to tell apart as areas. */
export const chartColors = {
  dark: { blue: '#2F7BFF', gold: '#F4C300', green: '#00E297', red: '#FF7A70', grey: '#A0A4B5' },
  light: { blue: '#003FA4', gold: '#A87C00', green: '#008255', red: '#C4161C', grey: '#6B7083' },
};

export const darkColors = {
  background: '#0F131C',
  onBackground: '#DFE2EF',
  surface: '#0F131C',
  onSurface: '#DFE2EF',
  surfaceVariant: '#31353F',
  onSurfaceVariant: '#C2C6D8',
  onSurfaceMuted: '#A0A4B5',
  surfaceDisabled: 'rgba(223, 226, 239, 0.12)',
  onSurfaceDisabled: 'rgba(223, 226, 239, 0.45)',
  primary: '#B3C5FF',
  onPrimary: '#002B75',
  primaryContainer: '#0066FF',
  onPrimaryContainer: '#FFFFFF',
  secondary: '#FFE399',
  onSecondary: '#3D2F00',
  secondaryContainer: '#353433',
  onSecondaryContainer: '#FFE399',
  tertiary: '#00E297',
  onTertiary: '#003822',
  tertiaryContainer: '#008255',
  onTertiaryContainer: '#E0FFEA',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#DC2626',
  onErrorContainer: '#FFFFFF',
  outline: '#8C90A1',
  outlineVariant: '#2B2E36',
  inverseSurface: '#FFFFFF',
  inverseOnSurface: '#0A0E17',
  inversePrimary: '#003FA4',
  shadow: '#000000',
  scrim: '#05070C',
  backdrop: 'rgba(5, 7, 12, 0.82)',
  selection: '#262629',
  mapBackground: '#111A2C',
  mapSelection: '#F4C300',
  hover: 'rgba(255, 255, 255, 0.04)',
  ripple: 'rgba(255, 255, 255, 0.16)',
  elevation: {
    level0: 'transparent',
    level1: '#191C25',
    level2: '#191C25',
    level3: '#22262E',
    level4: '#2C2F37',
    level5: '#2C2F37',
  },
};
export type ThemeColors = typeof darkColors;

export const lightColors: ThemeColors = {
  background: '#FFFFFF',
  onBackground: '#0A0E17',
  surface: '#FFFFFF',
  onSurface: '#0A0E17',
  surfaceVariant: '#DFE2EF',
  onSurfaceVariant: '#2C303A',
  onSurfaceMuted: '#424656',
  surfaceDisabled: 'rgba(10, 14, 23, 0.12)',
  onSurfaceDisabled: 'rgba(10, 14, 23, 0.45)',
  primary: '#003FA4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#003FA4',
  onPrimaryContainer: '#FFFFFF',
  secondary: '#584400',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#FFE08B',
  onSecondaryContainer: '#241A00',
  tertiary: '#005234',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#005234',
  onTertiaryContainer: '#FFFFFF',
  error: '#93000A',
  onError: '#FFFFFF',
  errorContainer: '#93000A',
  onErrorContainer: '#FFFFFF',
  outline: '#424656',
  outlineVariant: '#8C90A1',
  inverseSurface: '#0F131C',
  inverseOnSurface: '#DFE2EF',
  inversePrimary: '#B3C5FF',
  shadow: '#000000',
  scrim: '#05070C',
  backdrop: 'rgba(5, 7, 12, 0.6)',
  selection: '#FFF5D6',
  mapBackground: '#EDF1FA',
  mapSelection: '#A67C00',
  hover: 'rgba(10, 14, 23, 0.05)',
  ripple: 'rgba(110, 120, 150, 0.3)',
  elevation: {
    level0: 'transparent',
    level1: '#F3F5FA',
    level2: '#F3F5FA',
    level3: '#FFFFFF',
    level4: '#E9ECF5',
    level5: '#E9ECF5',
  },
};

export const darkTones: ToneColors = {
  neutral: { text: '#C2C6D8', fill: '#2D303A' },
  info: { text: '#B3C5FF', fill: '#2B303F' },
  warning: { text: '#F4C300', fill: '#333021' },
  transit: { text: '#FB923C', fill: '#342A28' },
  success: { text: '#00E297', fill: '#163433' },
  danger: { text: '#FFB4AB', fill: '#352E35' },
};

export const lightTones: ToneColors = {
  neutral: { text: '#2C303A', fill: '#DFE2EF' },
  info: { text: '#003FA4', fill: '#DAE1FF' },
  warning: { text: '#584400', fill: '#FFE08B' },
  transit: { text: '#7C2D12', fill: '#FFE4CC' },
  success: { text: '#005234', fill: '#C8F7DD' },
  danger: { text: '#93000A', fill: '#FFDAD6' },
};
