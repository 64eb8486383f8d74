export * from './PagedList';
export * from './QueryView';
export * from './VirtualList';
