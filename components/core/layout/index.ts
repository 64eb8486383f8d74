export * from './ActionBar';
export * from './Screen';
export * from './ScreenHeader';
export * from './Stack';
