export * from './actions';
export * from './display';
export * from './feedback';
export * from './fields';
export * from './layout';
export * from './navigation';
export * from './overlays';
