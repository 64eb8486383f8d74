export * from './getRecordKey';
export * from './ListSummary';
export * from './PagedList';
export { QueryFallback } from './QueryFallback';
export * from './QueryView';
export * from './VirtualList';
