export * from './dates';
export * from './labels';
export * from './numbers';
export * from './units';
