export { chartColors, fixedColors, getRouteColor, glowGradient, type Tone } from './colors';
export type * from './icons';
export * from './statuses';
export * from './themes';
export * from './tokens';
export * from './typography';
