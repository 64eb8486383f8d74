export * from './ActionBar';
export * from './Deferred';
export * from './Screen';
export * from './ScreenHeader';
export * from './SplitView';
export * from './Stack';
export * from './TileGrid';
