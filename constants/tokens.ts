export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 48,
} as const;
export type SpacingToken = keyof typeof spacing;

export const radius = {
  small: 8,
  control: 12,
  banner: 16,
  tile: 20,
  panel: 24,
  card: 32,
  pill: 9999,
} as const;

export const sizes = { touchTarget: 48, field: 52, button: 54, row: 64, screenMargin: spacing.xl } as const;

export const contentWidths = { form: 460, content: 760, wide: 1200, full: '100%' } as const;
export type ContentWidth = keyof typeof contentWidths;

export const breakpoints = { narrow: 380, tablet: 640, desktop: 1024 } as const;

export const durationsMs = { fade: 250, sheet: 250, pulse: 900, toast: 4_000 } as const;

export const DISABLED_OPACITY = 0.45;
